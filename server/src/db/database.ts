import { messageOf, OperatorError } from '../operator-error';
import { type StorageSettings } from '../settings';
import { migrate } from './migrations';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';
import { EXPIRING_TABLES, type Database, type Db } from './tables';

export async function openDatabase({ dataDir, databaseUrl }: StorageSettings): Promise<Database> {
  let database: Database | undefined;
  try {
    database = databaseUrl ? openPostgres(databaseUrl) : openSqlite(dataDir);
    await migrate(database);
    return database;
  } catch (error) {
    await database?.db.destroy();
    const place = database?.place ?? dataDir;
    throw new OperatorError(`The database (${place}) cannot be opened: ${messageOf(error)}.`);
  }
}

export async function dropExpired(db: Db): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await db.deleteFrom(table).where('expires_at', '<=', Date.now()).execute();
  }
}
