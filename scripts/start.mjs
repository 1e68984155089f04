import { createRequire } from 'node:module';
import path from 'node:path';
import { buildAll } from './build.mjs';
import { root } from './setup.mjs';

await buildAll();

if (process.argv.includes('--demo')) {
  process.argv = process.argv.filter((argument) => argument !== '--demo');
  // Imported late: on a fresh clone its package has only just been installed.
  const { startGoogleStandIn } = await import('./google-stand-in.mjs');
  const google = await startGoogleStandIn();
  process.env.APP_URL ||= 'http://localhost:18620';
  process.env.API_URL ||= 'https://localhost:18621';
  process.env.DATA_DIR ||= path.join(root, '.cache', 'demo');
  Object.assign(process.env, google.settings);
  console.log('Demo: a stand-in for Google signs everyone in as demo@example.com.\n');
  await server();
  await google.stop();
} else {
  await server();
}

/** In this process, so that a signal reaches the server itself. */
function server() {
  return createRequire(import.meta.url)(path.join(root, 'dist', 'server.cjs')).finished;
}
