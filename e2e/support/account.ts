import { expect, type Page } from '@playwright/test';
import { byId, tap } from './app';

/** Every key and value that the page's origin holds, in every kind of browser storage. */
export const browserStorage = (page: Page) =>
  page.evaluate(async () => {
    const outcome = (request) =>
      new Promise((done) => (request.onsuccess = () => done(request.result)));
    const held = [{ ...localStorage }, { ...sessionStorage }, document.cookie, await caches.keys()];
    for (const { name } of await indexedDB.databases()) {
      const database = await outcome(indexedDB.open(name));
      for (const table of database.objectStoreNames) {
        const store = database.transaction(table).objectStore(table);
        held.push(await Promise.all([store.getAllKeys(), store.getAll()].map(outcome)));
      }
      database.close();
    }
    return JSON.stringify(held);
  });

/** The browser's own sign-in, as a device outside the browser. */
export async function sessionIn(page: Page, server) {
  const [, token] = /\\"token\\":\\"([\w-]+)/.exec(await browserStorage(page));
  return server.device({ token });
}

/** From Onboarding; it ends on Settings, after the first sync. */
export async function signInAndSync(page: Page, address = '/') {
  await page.goto(address);
  await tap(page, 'sign-in', 'tab-settings');
  await expect(byId(page, 'sync-now')).toContainText('Last sync');
}

export async function confirmDeletion(page: Page, word = 'delete') {
  await byId(page, 'typed-confirmation').fill(word);
  await tap(page, 'confirm');
}
