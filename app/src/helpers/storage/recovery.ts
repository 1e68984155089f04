import { type LedgerRecord } from '@tithe/ledger/records';
import { supersedes } from '@tithe/ledger/merge';
import { blankHead, HEAD_KEY, headEntry, PAGE_PREFIX, pageKey, readHead } from './head';
import { type KeyValue } from './key-value';
import { LEDGER_LOCK } from './ledger-store';
import { RecordMap } from './page-index';
import { recordsOnPage } from './rows';

/** The records on the pages that are still sound. It writes nothing. */
export async function salvage(storage: KeyValue): Promise<LedgerRecord[]> {
  const head = await readHead(storage).catch(() => undefined);
  const keys = head
    ? head.pages.map((page) => pageKey(head, page))
    : (await storage.keys()).filter((key) => key.startsWith(PAGE_PREFIX));
  const found = new RecordMap<LedgerRecord>();
  for (const key of keys) {
    const records = await storage
      .getMany([key])
      .then(([stored]) => recordsOnPage(stored))
      .catch(() => []);
    for (const record of records)
      if (supersedes(record, found.get(record))) found.set(record, record);
  }
  return found.values();
}

/** Begins an empty ledger beside a damaged one, whose head and pages stay in storage. */
export function setAside(storage: KeyValue): Promise<void> {
  return storage.exclusive(LEDGER_LOCK, async () => {
    const head = blankHead();
    const [damaged] = await storage.getMany([HEAD_KEY]);
    if (damaged !== undefined) await storage.setMany([[`ledger:aside:${head.series}`, damaged]]);
    await storage.setMany([headEntry(head)]);
    storage.announce(LEDGER_LOCK);
  });
}

/**
 * Removes every stored value but those named, undo copies and ledgers set aside included. The
 * ledger reads as empty from the first write on; run it again after a crash to remove the rest.
 */
export function eraseStorage(storage: KeyValue, spare: readonly string[] = []): Promise<void> {
  return storage.exclusive(LEDGER_LOCK, async () => {
    await storage.setMany([headEntry(blankHead())]);
    const keys = await storage.keys();
    await storage.removeMany(keys.filter((key) => key !== HEAD_KEY && !spare.includes(key)));
    storage.announce(LEDGER_LOCK);
  });
}
