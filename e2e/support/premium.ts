import { expect, type Page } from '@playwright/test';
import { byId, tap } from './app';

/** Makes a test purchase, from any tab; it ends on Home. */
export async function buyPremium(page: Page) {
  await tap(page, 'tab-home', 'open-wallet', 'upgrade', 'buy-monthly');
  await expect(byId(page, 'wallet-total')).toBeVisible();
  await tap(page, 'back');
}

/** The names of all values in the browser's storage for the app. */
export function storedKeys(page: Page) {
  return page.evaluate(async () => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('tithe-tracking'));
    return done(database.transaction('values').objectStore('values').getAllKeys());
  });
}
