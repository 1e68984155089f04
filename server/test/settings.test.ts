import pg from 'pg';
import { readSettings, readStorageSettings } from '../src/settings';

const TLS = { TLS_CERT: 'cert.pem', TLS_KEY: 'key.pem' };
const PUBLIC = { API_URL: 'https://tithe.test', ...TLS };

test('with nothing set, both addresses are on loopback and sign-in is off', () => {
  const settings = readSettings({ API_URL: '', GOOGLE_CLIENT_ID: '' });
  expect(settings.appUrl.href).toBe('http://localhost:18610/');
  expect(settings.apiUrl.href).toBe('https://localhost:18611/');
  expect(settings.apiBinding).toEqual({ host: '127.0.0.1', port: 18_611 });
  expect(settings.google).toBeUndefined();
});

test('a public API serves the web app too, and asks the real Google', () => {
  const settings = readSettings({ ...PUBLIC, GOOGLE_CLIENT_ID: 'a', GOOGLE_CLIENT_SECRET: 'b' });
  expect(settings.appUrl.href).toBe('https://tithe.test/');
  expect(settings.apiBinding).toEqual({ host: '0.0.0.0', port: 443 });
  expect(settings.google.issuer).toBe('https://accounts.google.com');
});

test.each([
  [{ API_URL: 'http://localhost:9000' }, 'API_URL: must start with https://'],
  [{ API_URL: 'tithe.test' }, 'API_URL: must start with https://'],
  [{ API_URL: 'https://localhost/api' }, 'API_URL: must have no path'],
  [{ API_URL: 'https://tithe.test' }, 'needs TLS_CERT and TLS_KEY'],
  [{ API_URL: 'https://127.0.0.1.tithe.test' }, 'needs TLS_CERT and TLS_KEY'],
  [{ APP_URL: 'https://tithe.test' }, 'needs TLS_CERT and TLS_KEY'],
  [{ LISTEN_HOST: '0.0.0.0' }, 'needs TLS_CERT and TLS_KEY'],
  [{ ...PUBLIC, APP_URL: 'http://tithe.test' }, 'APP_URL: may be http on localhost only'],
  [{ APP_URL: 'http://localhost:18611' }, 'must be equal, or have different ports'],
  [{ TLS_CERT: 'cert.pem' }, 'Set both TLS_CERT and TLS_KEY'],
  [{ GOOGLE_CLIENT_ID: 'a' }, 'Set both GOOGLE_CLIENT_ID and GOOGLE_CLIENT_SECRET'],
  [{ GOOGLE_ISSUER: 'https://other.test' }, 'GOOGLE_ISSUER: is for a stand-in on localhost'],
  [{ ...PUBLIC, GOOGLE_ISSUER: 'http://localhost:9000' }, 'for a server on localhost only'],
  [{ SENTRY_DSN: 'http://key@sentry.test/1' }, 'SENTRY_DSN: must start with https://'],
  [{ SUPPORT_EMAIL: 'nobody' }, 'SUPPORT_EMAIL: must be an email address'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY: must list IP ranges'],
  [{ LISTEN_PORT: 'high' }, 'LISTEN_PORT: must be a port number'],
  [{ RATE_LIMIT_FACTOR: '0' }, 'RATE_LIMIT_FACTOR: must be above 0'],
  [{ NODE_TLS_REJECT_UNAUTHORIZED: '0' }, 'must not turn certificate checks off'],
  [{ DATABASE_URL: 'mysql://u:secret@db.test/t' }, /^DATABASE_URL: must look like [^ ]+ *\.$/],
])('%j is refused', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
});

describe("PostgreSQL's connection", () => {
  /** What the driver makes of the address. It connects to nothing. */
  const tlsOf = (DATABASE_URL: string) =>
    new pg.Client({ connectionString: readStorageSettings({ DATABASE_URL }).databaseUrl }).ssl;

  test.each([
    'postgres://u@db.test/t',
    'postgres://u@db.test/t?sslmode=disable',
    'postgres://u@db.test/t?sslmode=no-verify',
    'postgres://u@db.test/t?ssl=0',
    'postgres://u@db.test/t?uselibpqcompat=true&sslmode=require',
    'postgres://u@localhost/t?host=db.test',
  ])('is TLS with every check on for %s', (url) => {
    expect(tlsOf(url)).toEqual({});
  });

  test.each([
    'postgres://u@localhost/t',
    'postgres://u@127.0.0.1/t',
    'postgres:///t?host=/run/postgresql',
  ])('may be plain for %s', (url) => expect(tlsOf(url)).toBe(false));
});
