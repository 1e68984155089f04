import staticFiles from '@fastify/static';
import { type PageConfig } from '@tithe/ledger/protocol';
import { type FastifyInstance } from 'fastify';
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { ApiError } from '../api-error';
import { type Settings } from '../settings';

const CONFIG_TAG = /<meta name="app-config" content="\{\}"\s*\/?>/;
const WORKER = 'service-worker.js';
/** The web build puts a hash of the content in these files' names. */
const HASHED = /[.-][0-9a-f]{16,}[.@][^/]+$/;

function configTag({ apiUrl, google, sentryDsn, supportEmail }: Settings): string {
  const config: PageConfig = {
    apiUrl: apiUrl.origin,
    googleSignIn: !!google,
    sentryDsn,
    supportEmail,
  };
  const escaped = JSON.stringify(config).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
  return `<meta name="app-config" content="${escaped}" />`;
}

function contentPolicy({ apiUrl, sentryDsn }: Settings): string {
  const reachable = [apiUrl.origin, ...(sentryDsn ? [new URL(sentryDsn).origin] : [])];
  return [
    "default-src 'none'",
    "script-src 'self'",
    // react-native-web writes its style sheet at run time.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob:",
    "font-src 'self'",
    `connect-src 'self' blob: ${reachable.join(' ')}`,
    "worker-src 'self'",
    "manifest-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

const digest = (text: string): string => createHash('sha256').update(text).digest('base64');

/**
 * Tells the service worker which page to keep. A changed setting thus changes the worker, which is
 * how browsers learn of an update, and a worker refuses the page of any other version.
 */
function workerPreamble(page: string, policy: string, { sentryDsn }: Settings): string {
  const served = {
    page: {
      url: '/index.html',
      revision: digest(page + policy),
      integrity: `sha256-${digest(page)}`,
    },
    crashReports: !!sentryDsn,
  };
  return `const SERVED = ${JSON.stringify(served)};\n`;
}

/** Serves the web build. Every path without an extension is the app's one page. */
export async function webRoutes(
  web: FastifyInstance,
  { settings, folder }: { settings: Settings; folder: string },
): Promise<void> {
  const tag = configTag(settings);
  const policy = contentPolicy(settings);
  await web.register(staticFiles, {
    root: folder,
    serve: false,
    index: false,
    dotfiles: 'ignore',
    preCompressed: true,
    cacheControl: false,
  });

  // Read each time, so that the page never names the files of a build that is gone.
  const read = (file: string): Promise<string> =>
    readFile(path.join(folder, file), 'utf8').catch((cause) => {
      throw new ApiError('not_found', { cause });
    });

  web.route<{ Params: { '*': string } }>({
    method: ['GET', 'HEAD'],
    url: '/*',
    async handler(request, reply) {
      const file = request.params['*'];
      reply.headers({
        'content-security-policy': policy,
        'cache-control': HASHED.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
      });
      if (path.extname(file) && file !== 'index.html' && file !== WORKER) {
        return reply.header('vary', 'accept-encoding').sendFile(file);
      }
      const page = (await read('index.html')).replace(CONFIG_TAG, () => tag);
      if (file !== WORKER) return reply.type('text/html; charset=utf-8').send(page);
      const worker = workerPreamble(page, policy, settings) + (await read(WORKER));
      return reply.type('text/javascript; charset=utf-8').send(worker);
    },
  });
}
