import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { keyFingerprint } from '../../src/tls/certificate';
import { keepLocalCertificate, localCertificateFiles } from '../../src/tls/local-certificate';

export const temporaryFolder = () => mkdtempSync(path.join(tmpdir(), 'tithe-'));

async function make() {
  const folder = temporaryFolder();
  await keepLocalCertificate(folder);
  const files = localCertificateFiles(folder);
  const [cert, key] = [files.cert, files.key].map((file) => readFileSync(file, 'utf8'));
  rmSync(folder, { recursive: true });
  return { cert, key, fingerprint: keyFingerprint(cert) };
}

let made: ReturnType<typeof make> | undefined;

/** One certificate for all the servers of this process, so that one browser can trust them all. */
export const testCertificate = () => (made ??= make());
