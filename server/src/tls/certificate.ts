import { createHash, createPrivateKey, X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { isIP } from 'node:net';
import { type SecureContextOptions } from 'node:tls';
import { hostOf } from '../addresses';
import { messageOf, OperatorError } from '../operator-error';
import { type Settings } from '../settings';
import { keepLocalCertificate, localCertificateFiles } from './local-certificate';

export interface Certificate {
  cert: string;
  key: string;
}

/** Forward-secret AEAD suites only. Those of TLS 1.3 all are. */
const CIPHERS = [
  'TLS_AES_128_GCM_SHA256',
  'TLS_AES_256_GCM_SHA384',
  'TLS_CHACHA20_POLY1305_SHA256',
  'ECDHE-ECDSA-AES128-GCM-SHA256',
  'ECDHE-RSA-AES128-GCM-SHA256',
  'ECDHE-ECDSA-AES256-GCM-SHA384',
  'ECDHE-RSA-AES256-GCM-SHA384',
  'ECDHE-ECDSA-CHACHA20-POLY1305',
  'ECDHE-RSA-CHACHA20-POLY1305',
].join(':');

/** Also for a renewal: Node resets whatever `setSecureContext` is not given. */
export function tlsOptions(certificate: Certificate): SecureContextOptions {
  return { ...certificate, minVersion: 'TLSv1.2', ciphers: CIPHERS };
}

/** The SHA-256 of the public key, in the form that Chromium takes. */
export function keyFingerprint(cert: string): string {
  const key = new X509Certificate(cert).publicKey.export({ type: 'spki', format: 'der' });
  return createHash('sha256').update(key).digest('base64');
}

function faultOf({ cert, key }: Certificate, hosts: string[]): string | undefined {
  const x509 = new X509Certificate(cert);
  if (!x509.checkPrivateKey(createPrivateKey(key))) return 'it does not match its key';
  if (Date.parse(x509.validTo) < Date.now()) return `it expired on ${x509.validTo}`;
  if (Date.parse(x509.validFrom) > Date.now()) return `it is not valid before ${x509.validFrom}`;
  const stranger = hosts.find((host) => !(isIP(host) ? x509.checkIP(host) : x509.checkHost(host)));
  return stranger && `it is not for ${stranger}`;
}

/** The certificate as it is on disk now, if a client could accept it. */
export async function loadCertificate(settings: Settings): Promise<Certificate> {
  const { tlsFiles, dataDir, apiUrl, appUrl } = settings;
  const files = tlsFiles ?? localCertificateFiles(dataDir);
  const hosts = [apiUrl, appUrl].filter((url) => url.protocol === 'https:').map(hostOf);
  try {
    if (!tlsFiles) await keepLocalCertificate(dataDir);
    const cert = await readFile(files.cert, 'utf8');
    const key = await readFile(files.key, 'utf8');
    const fault = faultOf({ cert, key }, hosts);
    if (fault) throw new Error(fault);
    return { cert, key };
  } catch (error) {
    throw new OperatorError(`The certificate ${files.cert} cannot be used: ${messageOf(error)}.`);
  }
}
