import { sql } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import { type Db } from './tables';

/** A rewrite holds every write up, so the next one waits this many times its length. */
const REST_FACTOR = 4;

/**
 * The number of deleted accounts, if the file has not been rewritten since the last. The file's
 * `user_version` holds that number as of its last rewrite, so a crash cannot lose the debt.
 */
async function unscrubbedCount(db: Db): Promise<number | undefined> {
  const { rows } = await sql<{ deleted: number }>`
    select (select count(*) from deleted_users) as deleted
    from pragma_user_version where user_version <> deleted`.execute(db);
  return rows[0]?.deleted;
}

/**
 * `secure_delete` zeroes a deleted row, but not the stale copies that SQLite left in other pages'
 * free space when it moved the row earlier. Only rewriting the file removes those.
 */
export function scrubber(db: Db): () => Promise<void> {
  let restUntil = 0;

  async function rewrite(connection: Db): Promise<void> {
    const deleted = await unscrubbedCount(connection);
    if (deleted === undefined) return;
    const began = performance.now();
    await sql`vacuum`.execute(connection);
    await sql`pragma user_version = ${sql.lit(deleted)}`.execute(connection);
    restUntil = performance.now() + REST_FACTOR * (performance.now() - began);
  }

  return async () => {
    if (await unscrubbedCount(db)) {
      // Deletions that come meanwhile share the one rewrite.
      await sleep(Math.max(0, restUntil - performance.now()));
      await db.connection().execute(rewrite);
    }
    const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
    if (rows[0]?.busy) throw Object.assign(new Error('in use'), { code: 'SQLITE_BUSY' });
  };
}
