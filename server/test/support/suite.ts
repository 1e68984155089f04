import { rmSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { temporaryFolder } from './certificate';
import { Refused } from './client';
import { emptyDatabase, type Engine } from './databases';
import { type Variables } from './stage';
import { startTestServer, type TestServer } from './test-server';

/** One server for the enclosing `describe`. The object is filled in before its first test. */
export function serverForAll(engine: Engine = 'SQLite', settings: Variables = {}) {
  const server = {} as TestServer;
  beforeAll(async () => {
    const database = await emptyDatabase(engine);
    Object.assign(server, await startTestServer({ settings: { ...database, ...settings } }));
  });
  afterAll(() => server.close());
  return server;
}

/** Answers a function through which a test passes what must be closed after it. */
export function closingAfterEach() {
  const open: { close(): unknown }[] = [];
  afterEach(async () => {
    for (const thing of open.splice(0).reverse()) await thing.close();
  });
  return async <T extends { close(): unknown }>(opening: T | Promise<T>) => {
    const thing = await opening;
    open.push(thing);
    return thing;
  };
}

/** How a call ended: `ok`, or its status and code. */
export const outcome = (call: Promise<unknown>) =>
  call.then(
    () => 'ok',
    (error) => (error instanceof Refused ? error.message : Promise.reject(error)),
  );

export async function until(holds: () => unknown) {
  const deadline = Date.now() + 60_000;
  while (!(await holds())) {
    if (Date.now() > deadline) throw new Error(`Never held: ${holds}`);
    await sleep(25);
  }
}

/** A folder that is removed when the file's tests have run. */
export function folderForAll() {
  const folder = temporaryFolder();
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
}
