import Sqlite from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect } from 'kysely';
import { closeSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';
import { scrubber } from './sqlite-scrub';
import { type Database, type Tables } from './tables';

/** SQLite can roll a schema change back, so a crash cannot leave half a migration. */
class AtomicMigrations extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class Dialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new AtomicMigrations();
  }
}

export function sqliteFile(dataDir: string): string {
  return path.join(dataDir, 'tithe.sqlite');
}

export function openSqlite(dataDir: string): Database {
  const place = sqliteFile(dataDir);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // The write-ahead log takes its permissions from this file.
  closeSync(openSync(place, 'a', 0o600));
  const database = new Sqlite(place);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('secure_delete = ON');
  database.pragma('foreign_keys = ON');
  const db = new Kysely<Tables>({ dialect: new Dialect({ database }) });
  return { db, place, binaryType: 'blob', scrub: scrubber(db) };
}
