import { readSecret, writeSecret } from './secret';

export const TOKENS_KEY = 'session-tokens';

/** Some keychains refuse a value past 2 KB. */
const MAX_TOKENS = 8;

export interface HeldToken {
  signInId: string;
  token: string;
}

/** Oldest first. Any but the present sign-in's is only waiting to be revoked. */
export async function readTokens(): Promise<HeldToken[]> {
  return JSON.parse((await readSecret(TOKENS_KEY)) ?? '[]') as HeldToken[];
}

export function writeTokens(tokens: HeldToken[]): Promise<void> {
  const kept = tokens.slice(-MAX_TOKENS);
  return writeSecret(TOKENS_KEY, kept.length > 0 ? JSON.stringify(kept) : undefined);
}
