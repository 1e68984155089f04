import { BACKUPS_KEPT, type Backup } from '@tithe/ledger/protocol';
import { randomUUID } from 'node:crypto';
import { changeUserData } from '../account/user-lock';
import { type Db } from '../db/tables';

const withPath = (backup: Omit<Backup, 'path'>): Backup => ({
  ...backup,
  path: `/backups/${backup.id}`,
});

/** Newest first. */
export async function listBackups(db: Db, userId: string): Promise<Backup[]> {
  const rows = await db
    .selectFrom('backups')
    .select(['id', 'created_at as createdAt', 'bytes as sizeBytes'])
    .where('user_id', '=', userId)
    .orderBy('created_at', 'desc')
    .execute();
  return rows.map(withPath);
}

export function addBackup(db: Db, userId: string, content: Buffer): Promise<Backup> {
  return changeUserData(db, userId, async (trx) => {
    const earlier = await listBackups(trx, userId);
    const id = randomUUID();
    // Always the newest, even from a process whose clock runs behind.
    const createdAt = Math.max(Date.now(), (earlier[0]?.createdAt ?? 0) + 1);
    await trx
      .insertInto('backups')
      .values({ user_id: userId, id, created_at: createdAt, bytes: content.length, content })
      .execute();
    for (const old of earlier.slice(BACKUPS_KEPT - 1)) {
      await trx
        .deleteFrom('backups')
        .where('user_id', '=', userId)
        .where('id', '=', old.id)
        .execute();
    }
    return withPath({ id, createdAt, sizeBytes: content.length });
  });
}

export async function readBackup(db: Db, userId: string, id: string): Promise<Buffer | undefined> {
  const row = await db
    .selectFrom('backups')
    .select('content')
    .where('user_id', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.content;
}
