import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { issueCertificate } from './support/certificate';
import { freePort } from './support/stage';
import { closingAfterEach, folderForAll, serverForAll } from './support/suite';
import { startTestServer } from './support/test-server';
import { trustingFetch } from './support/trusting-fetch';

const closing = closingAfterEach();
const folder = folderForAll();

/** All that is open without a token. A new route needs one unless it is added here. */
const OPEN = [
  'GET /*',
  'GET /auth/google/callback',
  'GET /auth/google/start',
  'GET /health',
  'HEAD /*',
  'OPTIONS *',
  'POST /auth/google',
  'POST /auth/google/ticket',
];

/** A deployment's shape, one listener under a public name, reached on loopback. */
async function deployment() {
  const { cert, settings } = await issueCertificate(folder, 'tithe.test');
  const address = `https://tithe.test:${await freePort()}`;
  const routes: string[] = [];
  const collect = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => {
      routes.push(...[method].flat().map((name) => `${name} ${url}`));
    });
  subscribe('fastify.initialization', collect);
  const place = { APP_URL: address, API_URL: address, LISTEN_HOST: '127.0.0.1', GOOGLE_ISSUER: '' };
  await closing(
    startTestServer({
      settings: { ...settings, ...place, GOOGLE_CLIENT_ID: '', GOOGLE_CLIENT_SECRET: '' },
    }),
  );
  unsubscribe('fastify.initialization', collect);
  const lookup = (_host, _options, done) => done(null, [{ address: '127.0.0.1', family: 4 }]);
  return { address, routes, send: await closing(trustingFetch(cert, { lookup })) };
}

test('every route sends the HTTPS headers, and needs a token unless it is listed as open', async () => {
  const { address, routes, send } = await deployment();
  expect(routes).toEqual(expect.arrayContaining([...OPEN, 'DELETE /me', 'GET /backups/:id']));

  for (const route of [...routes, 'PUT /no-such-route']) {
    const [method, url] = route.split(' ');
    for (const authorization of ['', 'Bearer unknown', 'Basic dXNlcg==']) {
      const target = address + url.replace(/\/?(:\w+|\*)/, '/x');
      const response = await send(target, { method, headers: { authorization } });
      expect([route, Object.fromEntries(response.headers)]).toMatchObject([
        route,
        {
          'strict-transport-security': 'max-age=63072000; includeSubDomains',
          'cache-control': 'no-store',
          'content-security-policy': expect.stringContaining("default-src 'none'"),
          'x-content-type-options': 'nosniff',
          'referrer-policy': 'no-referrer',
        },
      ]);
      const guarded = routes.includes(route) && !OPEN.includes(route);
      expect([route, response.status === 401]).toEqual([route, guarded]);
      if (guarded) expect(await response.json()).toEqual({ code: 'unauthorized' });
    }
  }
});

describe('on localhost', () => {
  const server = serverForAll();

  test('there is no HSTS, which would cover the web port too', async () => {
    const response = await server.request('GET', '/health');
    expect(await response.json()).toEqual({ status: 'ok' });
    expect(response.headers.has('strict-transport-security')).toBe(false);
  });

  test("only the web app's origin may read an answer, a refusal included", async () => {
    for (const method of ['OPTIONS', 'DELETE']) {
      const allowed = async (origin) => {
        const { headers } = await server.request(method, '/me', { headers: { origin } });
        return headers.get('access-control-allow-origin');
      };
      expect(await allowed(server.appUrl)).toBe(server.appUrl);
      expect(await allowed('https://other.test')).toBeNull();
      expect(await allowed('null')).toBeNull();
    }
  });

  test('a token counts in the bearer header only', async () => {
    const { token } = await server.signIn();
    const query = `/sync/pull?token=${token}&access_token=${token}`;
    const response = await server.request('GET', query, { headers: { cookie: `token=${token}` } });
    expect(response.status).toBe(401);
  });
});
