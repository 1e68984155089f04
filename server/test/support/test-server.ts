import path from 'node:path';
import { startServer, type RunningServer } from '../../src/server';
import { readSettings } from '../../src/settings';
import { setStage, startOn, type StageOptions, type Variables } from './stage';

export { newAccount, Refused, type Account, type Device } from './client';

/**
 * The real server, over TLS, in this process. `signIn()` gives a signed-in device, `fetch` trusts
 * the server's certificate, and `close()` ends it all.
 */
export async function startTestServer(options: StageOptions & { webFolder?: string } = {}) {
  const stage = await setStage(options);
  const webFolder = options.webFolder ?? path.join(stage.dataDir, 'web');
  const lines: string[] = [];
  const logStream = { write: (line: string) => void lines.push(line) };
  let running: RunningServer | undefined;

  async function start(changes: Variables = {}) {
    const settings = readSettings({ ...stage.settings, ...changes });
    running = await startServer(settings, { webFolder, logStream });
  }

  async function stop() {
    stage.fetch.close();
    await running?.stop();
    running = undefined;
  }

  return startOn(stage, {
    start,
    stop,
    logs: () => lines.join(''),
    database: () => running.database,
    db: () => running.database.db,
  });
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
