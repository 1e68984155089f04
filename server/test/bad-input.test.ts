import { MAX_BACKUP_BYTES, MAX_PUSH_BYTES, MAX_PUSH_RECORDS } from '@tithe/ledger/protocol';
import fc from 'fast-check';
import { sql } from 'kysely';
import { text } from 'node:stream/consumers';
import { connect } from 'node:tls';
import { gzipSync } from 'node:zlib';
import { ENGINES } from './support/databases';
import { person, times } from './support/records';
import { holdPost } from './support/slow-request';
import { closingAfterEach, outcome, serverForAll, until } from './support/suite';
import { startTestServer, type Device } from './support/test-server';

const BAD = '400 bad_request';
const TOO_LARGE = '413 too_large';
const LIMITED = '429 rate_limited';
const JSON_TYPE = { 'content-type': 'application/json' };
const closing = closingAfterEach();

describe.each(ENGINES)('on %s', (engine) => {
  const server = serverForAll(engine);
  let phone: Device;
  beforeAll(async () => (phone = await server.signIn()));

  const push = (body, headers = {}) =>
    phone.ask('POST', '/sync/push', { body, headers: { ...JSON_TYPE, ...headers } });

  /** Sends these lines as they are, with no body, and answers the status and code. */
  async function raw(...lines: string[]) {
    const socket = connect({
      host: 'localhost',
      port: Number(new URL(server.apiUrl).port),
      ca: server.cert,
    });
    socket.write([...lines, 'Host: localhost', 'Connection: close', '', ''].join('\r\n'));
    const [head, body] = (await text(socket)).split('\r\n\r\n');
    return `${head.split(' ')[1]} ${JSON.parse(body).code}`;
  }

  test.each(['', '{', 'null', '[]', '{}', '{"records":{}}'])(
    'the push body %j is refused',
    async (body) => {
      expect(await outcome(push(body))).toBe(BAD);
    },
  );

  test('so is one of an unknown type or encoding, or of broken gzip', async () => {
    for (const headers of [
      { 'content-type': 'text/csv' },
      { 'content-encoding': 'compress' },
      { 'content-encoding': 'gzip' },
    ]) {
      expect(await outcome(push('{"records":[]}', headers))).toBe(BAD);
    }
  });

  test('a push is limited in records, and in bytes after inflating', async () => {
    expect(await outcome(phone.push(times(MAX_PUSH_RECORDS + 1, () => 0)))).toBe(TOO_LARGE);
    const padded = (bytes: number) =>
      push(gzipSync('{"records":[]}'.padEnd(bytes)), { 'content-encoding': 'gzip' });
    expect(await outcome(padded(MAX_PUSH_BYTES))).toBe('ok');
    expect(await outcome(padded(MAX_PUSH_BYTES + 1))).toBe(TOO_LARGE);
  });

  test.each([
    ['/sync/push', 'application/json', MAX_PUSH_BYTES],
    ['/backups', 'application/gzip', MAX_BACKUP_BYTES],
    ['/auth/google', 'application/json', 16 * 1024],
  ])('%s refuses an oversized body without waiting for it', async (path, type, limit) => {
    const headers = [`Authorization: Bearer ${phone.token}`, `Content-Type: ${type}`];
    expect(await raw(`POST ${path} HTTP/1.1`, ...headers, `Content-Length: ${limit + 1}`)).toBe(
      TOO_LARGE,
    );
  });

  test('a record nested past any stack is refused alone', async () => {
    const deep = JSON.stringify(person('deep', 10, { later: 0 })).replace(
      ':0',
      `:${'['.repeat(50_000)}${']'.repeat(50_000)}`,
    );
    const answer = await push(`{"records":[${deep},${JSON.stringify(person('flat'))}]}`);
    expect(answer.refused).toEqual([
      { index: 0, kind: 'person', id: 'deep', code: 'valueInvalid' },
    ]);
  });

  test('a request that is not HTTP, or has a broken address or huge headers, gets a code', async () => {
    expect(await raw('hello')).toBe(BAD);
    expect(await raw('GET /backups/%zz HTTP/1.1')).toBe(BAD);
    expect(await raw('GET /health HTTP/1.1', `Cookie: ${'x'.repeat(17_000)}`)).toBe(TOO_LARGE);
    expect(await raw('GET /auth/google/start?client=web HTTP/1.1')).toBe(BAD);
    expect(await raw('GET /auth/google/callback?state=x&code=y HTTP/1.1')).toBe(BAD);
  });

  test('no value in any field makes the server fail', async () => {
    const values = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }));
    const property = fc.asyncProperty(values, async (value) => {
      const fields = Object.keys(person('')).map((field) => ({ ...person('a'), [field]: value }));
      const word = encodeURIComponent(String(JSON.stringify(value)).slice(1, 30).toWellFormed());
      const calls = [
        phone.push([value, ...fields]),
        phone.ask('GET', `/sync/pull?since=${word}`),
        phone.ask('GET', `/backups/x${word}`),
        server.ask('POST', '/auth/google', { json: { idToken: value } }),
        server.ask('POST', '/auth/google/ticket', { json: { ticket: value, verifier: value } }),
      ];
      for (const result of await Promise.all(calls.map(outcome)))
        expect(result).toMatch(/^(ok|4\d\d [a-z_]+)$/);
    });
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });

  test('a failing database gives a code, and its message stays out of the log', async () => {
    const quoting = {
      SQLite: `create trigger fault before insert on records begin select raise(abort, new.body); end`,
      PostgreSQL: `alter table records add constraint fault check (cast(body as integer) > 0) not valid`,
    };
    await sql.raw(quoting[engine]).execute(server.db());
    expect(await outcome(phone.push([person('z', 10, { name: 'Secret name' })]))).toBe(
      '500 server_error',
    );

    const lines = server
      .logs()
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    expect(lines.filter(({ msg }) => msg === 'request failed')).toMatchObject([
      { err: { code: expect.any(String), at: expect.any(Array) } },
    ]);
    expect(server.logs()).not.toMatch(new RegExp(`Secret name|${phone.token}|since=`));
  });
});

describe('rates', () => {
  /** A hundredth of each limit: 3 for an address, 12 for a user, 1 backup. */
  const limited = (settings = {}) =>
    closing(startTestServer({ settings: { RATE_LIMIT_FACTOR: '0.01', ...settings } }));

  test("one user's flood stops neither another user nor a deletion", async () => {
    const server = await limited();
    const [busy, calm] = [await server.signIn(), await server.signIn()];
    const results = await Promise.all(times(14, () => outcome(busy.pull())));
    expect(results.filter((result) => result === LIMITED)).toHaveLength(2);
    const { headers } = await server.request('GET', '/sync/pull', { token: busy.token });
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);

    expect(await outcome(calm.backUp(gzipSync('ledger')))).toBe('ok');
    expect(await outcome(calm.backUp(gzipSync('ledger')))).toBe(LIMITED);
    expect(await outcome(calm.pull())).toBe('ok');
    expect(await outcome(busy.ask('DELETE', '/me'))).toBe('ok');
  });

  test('a user has 16 requests open at most, and hanging up frees their places', async () => {
    const server = await limited({ RATE_LIMIT_FACTOR: '1' });
    const phone = await server.signIn();
    const holdAll = () => Promise.all(times(16, () => holdPost(server, '/sync/push', phone.token)));
    let held = await holdAll();
    await until(async () => (await outcome(phone.pull())) === LIMITED);
    await Promise.all(held.map(({ abandon }) => abandon()));
    await until(async () => (await outcome(phone.pull())) === 'ok');

    held = await holdAll();
    expect(await outcome(phone.ask('DELETE', '/me'))).toBe('ok');
    await Promise.all(held.map(({ abandon }) => abandon()));
  });

  test.each([
    ['are counted by address, whatever a header claims', {}, LIMITED],
    [
      'are counted by the address that a trusted proxy reports',
      { TRUST_PROXY: '127.0.0.1' },
      '401 unauthorized',
    ],
  ])('wrong tokens %s', async (_, settings, fourth) => {
    const server = await limited(settings);
    const results = [];
    for (const host of [1, 2, 3, 4]) {
      const headers = { 'x-forwarded-for': `192.0.2.${host}` };
      results.push(
        await outcome(server.ask('GET', '/backups', { token: `guess${host}`, headers })),
      );
    }
    expect(results).toEqual([...times(3, () => '401 unauthorized'), fourth]);
  });
});
