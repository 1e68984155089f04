import {
  createPublicKey,
  generateKeyPairSync,
  X509Certificate,
  createPrivateKey,
} from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { generate } from 'selfsigned';
import { DAY } from '../durations';

const LIFETIME = 365 * DAY;
const RENEWAL_MARGIN = 30 * DAY;

export function localCertificateFiles(dataDir: string): { cert: string; key: string } {
  return { cert: path.join(dataDir, 'localhost.crt'), key: path.join(dataDir, 'localhost.key') };
}

function writeWhole(file: string, text: string, mode: number): void {
  const draft = `${file}.${process.pid}`;
  writeFileSync(draft, text, { mode, flush: true });
  renameSync(draft, file);
}

function lasts(certFile: string, key: string): boolean {
  if (!existsSync(certFile)) return false;
  const certificate = new X509Certificate(readFileSync(certFile));
  const fresh = Date.parse(certificate.validTo) > Date.now() + RENEWAL_MARGIN;
  return fresh && certificate.checkPrivateKey(createPrivateKey(key));
}

/**
 * Keeps a certificate for localhost in the data folder. It is no authority, so trusting it lets
 * its key speak for no other site. A renewal keeps the key, and with it the fingerprint.
 */
export async function keepLocalCertificate(dataDir: string): Promise<void> {
  const files = localCertificateFiles(dataDir);
  if (!existsSync(files.key)) {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    writeWhole(files.key, privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(), 0o600);
  }
  const privateKey = readFileSync(files.key, 'utf8');
  if (lasts(files.cert, privateKey)) return;

  const publicKey = createPublicKey(privateKey).export({ type: 'spki', format: 'pem' }).toString();
  const { cert } = await generate([{ name: 'commonName', value: 'Tithe Tracking on localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    keyPair: { privateKey, publicKey },
    notBeforeDate: new Date(Date.now() - DAY),
    notAfterDate: new Date(Date.now() + LIFETIME),
    extensions: [
      { name: 'basicConstraints', cA: false, critical: true },
      { name: 'keyUsage', digitalSignature: true, critical: true },
      { name: 'extKeyUsage', serverAuth: true },
      {
        name: 'subjectAltName',
        altNames: [
          { type: 2, value: 'localhost' },
          { type: 7, ip: '127.0.0.1' },
          { type: 7, ip: '::1' },
        ],
      },
    ],
  });
  writeWhole(files.cert, cert, 0o644);
}
