import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { generate } from 'selfsigned';
import { DAY } from '../../src/durations';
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

/** Writes a new certificate for a host over the folder's last, and answers the settings for it. */
export async function issueCertificate(
  folder: string,
  host: string,
  { from = -1, to = 30, keyType = 'ec' } = {},
) {
  const { cert, private: key } = await generate([{ name: 'commonName', value: host }], {
    keyType: keyType as 'ec' | 'rsa',
    algorithm: 'sha256',
    notBeforeDate: new Date(Date.now() + from * DAY),
    notAfterDate: new Date(Date.now() + to * DAY),
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 2, value: host }] }],
  });
  const settings = {
    TLS_CERT: path.join(folder, 'cert.pem'),
    TLS_KEY: path.join(folder, 'key.pem'),
  };
  writeFileSync(settings.TLS_CERT, cert);
  writeFileSync(settings.TLS_KEY, key);
  return { cert, key, settings };
}
