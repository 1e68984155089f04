import { type FastifyBaseLogger } from 'fastify';
import { SECOND } from '../durations';
import { messageOf } from '../operator-error';
import { type Settings } from '../settings';
import { loadCertificate, type Certificate } from './certificate';

/**
 * Hands over each renewed certificate until the returned function is called. The files are polled,
 * since renewal tools swap links and folders in ways that a file watcher misses.
 */
export function followRenewals(
  settings: Settings,
  first: Certificate,
  log: FastifyBaseLogger,
  adopt: (certificate: Certificate) => void,
): () => void {
  let inUse = first.cert;
  let lastFault: string | undefined;
  const timer = setInterval(async () => {
    try {
      const certificate = await loadCertificate(settings);
      if (certificate.cert !== inUse) {
        adopt(certificate);
        inUse = certificate.cert;
        log.info('certificate renewed');
      }
      lastFault = undefined;
    } catch (error) {
      const fault = messageOf(error);
      if (fault !== lastFault) log.warn({ fault }, 'keeping the certificate in use');
      lastFault = fault;
    }
  }, 2 * SECOND);
  return () => clearInterval(timer);
}
