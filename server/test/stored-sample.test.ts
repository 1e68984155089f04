import { copyFileSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { sqliteFile } from '../src/db/sqlite';
import contents from './fixtures/database-1.json';
import { emptyDatabase, ENGINES, query } from './support/databases';
import { byKey, person } from './support/records';
import { closingAfterEach, outcome } from './support/suite';
import { startTestServer } from './support/test-server';

/** The samples are databases as the first release wrote them. They never change. */

const closing = closingAfterEach();
const sample = (extension: string) => path.join(__dirname, `fixtures/database-1.${extension}`);

test.each(ENGINES)(
  "the first release's %s database opens, and its devices go on",
  async (engine) => {
    const { account, userId, token, deletedToken, cursor, backup, before, after } =
      contents[engine];
    const server = await closing(startTestServer());
    await server.stop();
    const settings = await emptyDatabase(engine);
    if (engine === 'SQLite') copyFileSync(sample('sqlite'), sqliteFile(server.dataDir));
    else await query(settings.DATABASE_URL, readFileSync(sample('sql'), 'utf8'));
    await server.start(settings);

    const phone = server.device({ token, userId });
    expect(byKey((await phone.pull()).records)).toEqual(byKey([...before, ...after]));
    expect(await phone.ask('GET', '/backups')).toEqual({ backups: [backup] });
    expect(gunzipSync(await phone.ask('GET', backup.path)).toString()).toBe('sample backup');

    await (await server.signIn(account)).push([person('new')]);
    expect(byKey((await phone.pull(cursor)).records)).toEqual(byKey([...after, person('new')]));
    expect(await outcome(server.ask('GET', '/backups', { token: deletedToken }))).toBe(
      '401 account_deleted',
    );
  },
);

test('a database from a later release is refused', async () => {
  const server = await closing(startTestServer());
  await sql`insert into kysely_migration values ('999-later', '2200-01-01')`.execute(server.db());
  await server.stop();
  await expect(server.start()).rejects.toThrow('a later release wrote it, so upgrade this server');
});
