import { randomUUID } from 'node:crypto';
import pg from 'pg';

export type Engine = 'SQLite' | 'PostgreSQL';

/** Set by scripts/postgres.mjs. */
export const clusterUrl = process.env.TEST_DATABASE_URL;
export const POSTGRES: Engine[] = clusterUrl ? ['PostgreSQL'] : [];
export const ENGINES: Engine[] = ['SQLite', ...POSTGRES];

export async function query(connectionString: string, text: string) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

/** The settings for an empty database of this kind. */
export async function emptyDatabase(engine: Engine, cluster = clusterUrl) {
  if (engine === 'SQLite') return {};
  const name = `tithe_${randomUUID().replaceAll('-', '')}`;
  await query(cluster, `create database ${name}`);
  return { DATABASE_URL: Object.assign(new URL(cluster), { pathname: name }).href };
}

/** Every row of every table that the schema lists, by table, with bytes as Latin-1 text. */
export async function storedTables(db): Promise<Record<string, string>> {
  const tables = {};
  for (const { name } of await db.introspection.getTables({ withInternalKyselyTables: true })) {
    const rows = await db.selectFrom(name).selectAll().execute();
    const cells = rows.flatMap((row) => Object.values(row));
    tables[name] = cells
      .map((cell) => (Buffer.isBuffer(cell) ? cell.toString('latin1') : cell))
      .join(' ');
  }
  return tables;
}

export const storedText = async (db) => Object.values(await storedTables(db)).join(' ');
