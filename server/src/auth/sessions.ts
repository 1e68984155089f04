import { type Session } from '@tithe/ledger/protocol';
import { randomUUID } from 'node:crypto';
import { ApiError } from '../api-error';
import { type Db } from '../db/tables';
import { DAY } from '../durations';
import { randomText, sha256 } from '../secrets';

/** Over a year, for those who open their ledger once a year. */
const IDLE_LIFETIME = 400 * DAY;

/** What a provider vouches for. A user is a provider and a subject, never an email. */
export interface Identity {
  provider: string;
  subject: string;
  email?: string;
  nonce: string;
  /** When the proof stops being accepted, and its nonce may be forgotten. */
  expiresAt: number;
}

/** A signed-in device, with its user's place in the order of changes when the request came. */
export interface Caller {
  userId: string;
  tokenHash: string;
  device: string;
  epoch: string;
  seq: number;
}

export const newEpoch = (): string => randomText(6);

export function openSession(db: Db, identity: Identity): Promise<Session> {
  const { provider, subject, email } = identity;
  return db.transaction().execute(async (trx) => {
    const unused = await trx
      .insertInto('used_nonces')
      .values({ hash: sha256(identity.nonce), expires_at: identity.expiresAt })
      .onConflict((conflict) => conflict.doNothing())
      .returning('hash')
      .executeTakeFirst();
    if (!unused) throw new ApiError('sign_in_failed');

    // The upsert locks the user's row, so a deletion comes wholly before or after this.
    const empty = { epoch: newEpoch(), seq: 0, live_records: 0, record_bytes: 0 };
    const { id: userId } = await trx
      .insertInto('users')
      .values({ id: randomUUID(), provider, subject, email: email ?? null, ...empty })
      .onConflict((conflict) =>
        conflict.columns(['provider', 'subject']).doUpdateSet({ email: email ?? null }),
      )
      .returning('id')
      .executeTakeFirstOrThrow();

    const token = randomText();
    await trx
      .insertInto('sessions')
      .values({
        hash: sha256(token),
        user_id: userId,
        device: randomText(9),
        expires_at: Date.now() + IDLE_LIFETIME,
      })
      .execute();
    return { token, userId, email };
  });
}

/** Who holds this token, or why it is refused. */
export async function findCaller(
  db: Db,
  token: string,
): Promise<Caller | 'account_deleted' | 'unauthorized'> {
  const now = Date.now();
  const tokenHash = sha256(token);
  const session = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select(['user_id as userId', 'device', 'epoch', 'seq', 'expires_at'])
    .where('hash', '=', tokenHash)
    .executeTakeFirst();

  if (!session || session.expires_at <= now) {
    const revoked = await db
      .selectFrom('revoked_tokens')
      .select('hash')
      .where('hash', '=', tokenHash)
      .where('expires_at', '>', now)
      .executeTakeFirst();
    return revoked ? 'account_deleted' : 'unauthorized';
  }

  const { expires_at: expiry, ...caller } = session;
  if (expiry < now + IDLE_LIFETIME - DAY) {
    await db
      .updateTable('sessions')
      .set({ expires_at: now + IDLE_LIFETIME })
      .where('hash', '=', tokenHash)
      .execute();
  }
  return { ...caller, tokenHash };
}

export async function closeSession(db: Db, { tokenHash }: Caller): Promise<void> {
  await db.deleteFrom('sessions').where('hash', '=', tokenHash).execute();
}
