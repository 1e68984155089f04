import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

/**
 * `node scripts/postgres.mjs npm test` runs a command beside a private PostgreSQL cluster, whose
 * address it finds in TEST_DATABASE_URL. The cluster is removed when the command ends.
 */

const DEBIAN = '/usr/lib/postgresql';

function findPrograms() {
  const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN).sort((a, b) => b - a) : [];
  const folders = [
    ...versions.map((version) => path.join(DEBIAN, version, 'bin')),
    ...(process.env.PATH ?? '').split(path.delimiter),
  ];
  return folders.find((folder) => existsSync(path.join(folder, 'initdb')));
}

/** PostgreSQL refuses to run as root. */
function clusterOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** Undefined where PostgreSQL is not installed. */
export async function startPostgres() {
  const programs = findPrograms();
  if (!programs) return undefined;
  const owner = clusterOwner();
  const folder = mkdtempSync(path.join(tmpdir(), 'tithe-postgres-'));
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const call = (name, ...args) =>
    execFileSync(path.join(programs, name), ['-D', 'data', ...args], { cwd: folder, ...owner });

  const password = randomBytes(16).toString('hex');
  writeFileSync(path.join(folder, 'password'), password);
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');

  const login = ['-U', 'tithe', '-A', 'scram-sha-256', '--pwfile=password'];
  call('initdb', ...login, '-E', 'UTF8', '--no-locale', '--no-sync');
  call('pg_ctl', 'start', '-w', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ${folder}`);
  return {
    url: `postgres://tithe:${password}@127.0.0.1:${port}/postgres`,
    programs,
    stop() {
      call('pg_ctl', 'stop', '-w', '-m', 'immediate');
      rmSync(folder, { recursive: true });
    },
  };
}

async function runBeside([command, ...args]) {
  const postgres = command && (await startPostgres());
  if (!postgres) {
    console.error(command ? 'PostgreSQL is not installed.' : 'Usage: postgres.mjs <command>');
    return 1;
  }
  try {
    const PATH = [process.env.PATH, postgres.programs].join(path.delimiter);
    const env = { ...process.env, PATH, TEST_DATABASE_URL: postgres.url };
    const child = spawn(command, args, { env, stdio: 'inherit' });
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
    const [status] = await once(child, 'exit');
    return status ?? 1;
  } finally {
    postgres.stop();
  }
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  runBeside(process.argv.slice(2)).then((status) => (process.exitCode = status));
}
