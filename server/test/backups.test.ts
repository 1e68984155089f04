import { MAX_BACKUP_BYTES } from '@tithe/ledger/protocol';
import { randomBytes, randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { ENGINES } from './support/databases';
import { times } from './support/records';
import { outcome, serverForAll } from './support/suite';

describe.each(ENGINES)('on %s', (engine) => {
  const server = serverForAll(engine);

  test('the last ten are listed newest first, and come back byte for byte', async () => {
    const phone = await server.signIn();
    const contents = times(12, (index) => gzipSync(`ledger ${index}`));
    const saved = [];
    for (const content of contents) saved.push(await phone.backUp(content));
    expect(saved[0]).toEqual({
      id: expect.any(String),
      createdAt: expect.any(Number),
      sizeBytes: contents[0].length,
      path: `/backups/${saved[0].id}`,
    });
    expect(await phone.ask('GET', '/backups')).toEqual({ backups: saved.slice(2).reverse() });
    expect(await phone.ask('GET', saved[2].path)).toEqual(contents[2]);
    expect(await outcome(phone.ask('GET', saved[1].path))).toBe('404 not_found');
  });

  test('uploads that race still leave ten', async () => {
    const phone = await server.signIn();
    await Promise.all(times(15, () => phone.backUp(gzipSync('ledger'))));
    expect((await phone.ask('GET', '/backups')).backups).toHaveLength(10);
  });

  test('the largest is stored as it came, never inflated', async () => {
    const phone = await server.signIn();
    const content = Buffer.concat(
      [gzipSync('cut off'), randomBytes(MAX_BACKUP_BYTES)],
      MAX_BACKUP_BYTES,
    );
    const { path } = await phone.backUp(content);
    expect(content.equals(await phone.ask('GET', path))).toBe(true);
  });

  test("another user's cannot be listed, read or pushed out", async () => {
    const [owner, stranger] = [await server.signIn(), await server.signIn()];
    const backup = await owner.backUp(gzipSync('mine'));
    expect(await stranger.ask('GET', '/backups')).toEqual({ backups: [] });
    for (const id of [backup.id, randomUUID(), 'x%00']) {
      expect(await outcome(stranger.ask('GET', `/backups/${id}`))).toBe('404 not_found');
    }
    await Promise.all(times(11, () => stranger.backUp(gzipSync('theirs'))));
    expect(await owner.ask('GET', '/backups')).toEqual({ backups: [backup] });
  });

  test('what is not gzip is refused', async () => {
    const phone = await server.signIn();
    for (const content of [Buffer.alloc(0), Buffer.from('{"format":"tithe-ledger"}')]) {
      expect(await outcome(phone.backUp(content))).toBe('400 bad_request');
    }
    expect(await outcome(phone.ask('POST', '/backups', { json: {} }))).toBe('400 bad_request');
  });
});
