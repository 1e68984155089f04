import { cpSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { BUILT } from '../../server/test/support/server-process';

/** Waits until the service worker holds the whole app and answers for this page. */
export async function keptOnDevice(page: Page) {
  await expect.poll(() => page.evaluate(() => !!navigator.serviceWorker.controller)).toBe(true);
}

/** Waits until a new version is downloaded and waits for its turn. */
export async function updateWaiting(page: Page) {
  const waiting = async () => !!(await navigator.serviceWorker.getRegistration())?.waiting;
  await expect.poll(() => page.evaluate(waiting)).toBe(true);
}

/** The address of every answer that the service worker has stored. */
export const keptAddresses = (page: Page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => url);
  });

/** The releases that the page's scripts come from: one, unless versions are mixed. */
export const releasesIn = (page: Page) =>
  page
    .evaluate(() => [...new Set(window.releases)])
    // The page is being reloaded.
    .catch(() => []);

/** A copy of the build in a folder of the checkout, which a test can turn into later releases. */
export async function copyOfBuild(folder: string) {
  const { buildServiceWorker } = await import('../../scripts/web-files.mjs');
  const filter = (file) => !/\.(br|gz)$/.test(file);
  cpSync(path.dirname(BUILT[0]), folder, { recursive: true, filter });
  const web = path.join(folder, 'web');
  const scripts = path.join(web, '_expo/static/js/web');

  /** Gives every script a new name, removing the old, and has it tell its release when it runs. */
  async function release(number: number) {
    const renamed = (text) => text.replace(/-[0-9a-f]([0-9a-f]{31}\.js)/g, `-${number}$1`);
    const rewrite = (file, change) => writeFileSync(file, change(readFileSync(file, 'utf8')));
    const mark = `(window.releases ??= []).push(${number});\n`;
    for (const name of readdirSync(scripts)) {
      const file = path.join(scripts, name);
      rewrite(file, (text) => mark + renamed(text).replace(/^\(window\.releases.*\n/, ''));
      renameSync(file, path.join(scripts, renamed(name)));
    }
    rewrite(path.join(web, 'index.html'), renamed);
    await buildServiceWorker(web);
  }

  await release(1);
  return { entry: [path.join(folder, 'server.cjs')], web, release };
}
