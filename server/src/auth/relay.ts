import { type TicketTrade } from '@tithe/ledger/protocol';
import { compactDecrypt, CompactEncrypt } from 'jose';
import { ApiError } from '../api-error';
import { type Db } from '../db/tables';
import { MINUTE } from '../durations';
import { randomText, sha256 } from '../secrets';
import { type Google } from './google';

/** Carries an ID token from Google to the app that asked. Any process can take any step. */

const SIGN_IN_LIFETIME = 15 * MINUTE;
const TICKET_LIFETIME = MINUTE;

/** The ticket is the key to its ID token, so the database never holds one that it could read. */
const keyOf = (ticket: string) => Uint8Array.from(Buffer.from(ticket, 'base64url'));

/** Notes a sign-in under the server's own state, and answers the address of Google's page. */
export async function beginSignIn(
  db: Db,
  google: Google,
  state: string,
  challenge: string,
): Promise<string> {
  const codeVerifier = randomText();
  const page = await google.consentPage({ state, nonce: challenge, codeVerifier });
  await db
    .insertInto('sign_ins')
    .values({
      hash: sha256(state),
      challenge,
      code_verifier: codeVerifier,
      expires_at: Date.now() + SIGN_IN_LIFETIME,
    })
    .execute();
  return page;
}

export async function issueTicket(
  db: Db,
  google: Google,
  { state, code, error }: { state: string; code?: string; error?: string },
): Promise<string> {
  const signIn = await db
    .deleteFrom('sign_ins')
    .where('hash', '=', sha256(state))
    .returningAll()
    .executeTakeFirst();
  if (error === 'access_denied') throw new ApiError('sign_in_cancelled');
  if (!code || !signIn || signIn.expires_at <= Date.now()) throw new ApiError('sign_in_failed');

  const idToken = await google.idTokenFor(code, signIn.code_verifier);
  const ticket = randomText();
  const sealed = await new CompactEncrypt(Uint8Array.from(Buffer.from(idToken)))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(keyOf(ticket));
  await db
    .insertInto('tickets')
    .values({
      hash: sha256(ticket),
      challenge: signIn.challenge,
      sealed_id_token: sealed,
      expires_at: Date.now() + TICKET_LIFETIME,
    })
    .execute();
  return ticket;
}

/** A ticket is spent by its first use, right or wrong. */
export async function tradeTicket(db: Db, { ticket, verifier }: TicketTrade): Promise<string> {
  const held = await db
    .deleteFrom('tickets')
    .where('hash', '=', sha256(ticket))
    .returningAll()
    .executeTakeFirst();
  if (!held || held.expires_at <= Date.now() || held.challenge !== sha256(verifier)) {
    throw new ApiError('sign_in_failed');
  }
  const { plaintext } = await compactDecrypt(held.sealed_id_token, keyOf(ticket));
  return Buffer.from(plaintext).toString();
}
