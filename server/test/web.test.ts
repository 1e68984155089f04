import { createHash } from 'node:crypto';
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { runInNewContext } from 'node:vm';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { freePort } from './support/stage';
import { folderForAll } from './support/suite';
import { startTestServer, type TestServer } from './support/test-server';

const BUNDLE = '/_expo/static/js/web/index-0123456789abcdef0123456789abcdef.js';
const SENTRY_DSN = `https://key@sentry.test/1?a="><b>$&`;
const folder = folderForAll();
const webFolder = path.join(folder, 'web');
let server: TestServer;

const get = (url: string, headers = {}) => server.fetch(server.appUrl + url, { headers });

beforeAll(async () => {
  const bundle = path.join(webFolder, BUNDLE);
  mkdirSync(path.dirname(bundle), { recursive: true });
  copyFileSync(
    path.join(__dirname, '../../app/public/index.html'),
    path.join(webFolder, 'index.html'),
  );
  writeFileSync(bundle, 'plain');
  writeFileSync(`${bundle}.br`, brotliCompressSync('from brotli'));
  writeFileSync(`${bundle}.gz`, gzipSync('from gzip'));
  writeFileSync(path.join(webFolder, 'manifest.webmanifest'), '{}');
  writeFileSync(path.join(webFolder, 'service-worker.js'), 'SERVED');
  writeFileSync(path.join(folder, 'private.txt'), 'private');
  const address = `https://localhost:${await freePort()}`;
  server = await startTestServer({
    webFolder,
    settings: { APP_URL: address, API_URL: address, SENTRY_DSN },
  });
});
afterAll(() => server.close());

test.each(['/', '/index.html', '/signed-in?ticket=a.b', '/privacy', '/people/1'])(
  '%s is the page, with the settings written in as text',
  async (url) => {
    const response = await get(url);
    expect(response.headers.get('cache-control')).toBe('no-cache');
    const [, content] = /name="app-config" content="([^"<>]*)"/.exec(await response.text());
    const json = content.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));
    expect(JSON.parse(json)).toEqual({
      apiUrl: server.apiUrl,
      googleSignIn: true,
      sentryDsn: SENTRY_DSN,
    });
  },
);

test('the page runs only its own scripts, reaches only the API and Sentry, and keeps its popup', async () => {
  const { headers } = await get('/');
  expect(headers.get('content-security-policy').split('; ')).toEqual(
    expect.arrayContaining([
      "default-src 'none'",
      "script-src 'self'",
      `connect-src 'self' blob: ${server.apiUrl} https://sentry.test`,
      "frame-ancestors 'none'",
    ]),
  );
  expect(headers.has('cross-origin-opener-policy')).toBe(false);
});

test.each([
  ['br, gzip', 'from brotli'],
  ['gzip', 'from gzip'],
  ['identity', 'plain'],
])('a hashed file is cached for good, and sent as %s allows', async (accepted, content) => {
  const response = await get(BUNDLE, { 'accept-encoding': accepted });
  expect(await response.text()).toBe(content);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'cache-control': 'public, max-age=31536000, immutable',
    'content-type': expect.stringContaining('javascript'),
    vary: expect.stringMatching(/accept-encoding/i),
  });
});

test('any other file is checked at each use', async () => {
  const { headers } = await get('/manifest.webmanifest');
  expect(headers.get('cache-control')).toBe('no-cache');
  const again = await get('/manifest.webmanifest', { 'if-none-match': headers.get('etag') });
  expect(again.status).toBe(304);
});

test('the service worker accepts only the page that this server fills in', async () => {
  const worker = await get('/service-worker.js');
  expect(worker.headers.get('cache-control')).toBe('no-cache');
  const { page } = runInNewContext(await worker.text());
  const hash = createHash('sha256').update(await (await get(page.url)).text());
  expect(page.integrity).toBe(`sha256-${hash.digest('base64')}`);
});

test.each([
  BUNDLE.replace('index', 'gone'),
  '/..%2fprivate.txt',
  '/%2e%2e%5cprivate.txt',
  '/a%00.js',
])('%s is refused, and the refusal is not cached', async (url) => {
  const response = await get(url);
  expect((await response.json()).code).toMatch(/not_found|bad_request/);
  expect(response.headers.get('cache-control')).toBe('no-store');
});

test('the API answers on the same listener', async () => {
  expect((await (await server.signIn()).pull()).records).toEqual([]);
});
