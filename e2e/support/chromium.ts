import { type LaunchOptions } from '@playwright/test';
import { testCertificate } from '../../server/test/support/certificate';

/** A Chromium that calls nobody by itself, and trusts the test servers' one key. */
export async function chromiumOptions(): Promise<LaunchOptions> {
  // Playwright compiles this file to CommonJS, which reaches an ES module only in this way.
  const { findChromium } = await import('../../scripts/browser.mjs');
  const { fingerprint } = await testCertificate();
  return {
    executablePath: findChromium(),
    args: [
      `--ignore-certificate-errors-spki-list=${fingerprint}`,
      '--disable-gpu',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
    ],
  };
}
