import { createHash, randomBytes } from 'node:crypto';

export function randomText(bytes = 32): string {
  return randomBytes(bytes).toString('base64url');
}

export function sha256(text: string, encoding: 'hex' | 'base64url' = 'hex'): string {
  return createHash('sha256').update(text).digest(encoding);
}
