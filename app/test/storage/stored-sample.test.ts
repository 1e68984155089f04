import { readFileSync } from 'node:fs';
import path from 'node:path';
import { currentFigures } from '@tithe/ledger/periods';
import { editCommit } from '@/helpers/storage/commits';
import { LedgerStore } from '@/helpers/storage/ledger-store';
import { fileOf, transaction } from '../../../ledger/test/support/records';
import { PhoneStorage } from '../doubles/phone-storage';

/** The samples were written by a released build. They never change; a new format adds its own. */
const sample = (name) => JSON.parse(readFileSync(path.join(__dirname, name), 'utf8'));
const STORE = sample('fixtures/device-store-1.json');
const FILE = sample('../../../ledger/test/fixtures/ledger-file-1.json');
const NOW = Date.UTC(2027, 0, 7, 12);

let storage, store;
beforeEach(() => {
  storage = new PhoneStorage(new Map(Object.entries(STORE)));
  store = new LedgerStore(storage, () => NOW);
});

test('a version 1 device store opens whole', async () => {
  expect((await store.peek()).figures).toMatchObject({ due: 130_11, remaining: 210_11 });
  const { ledger, sync, unsent } = await store.read((held) => ({ ...held, unsent: held.unsent() }));
  expect(JSON.parse(fileOf(ledger))).toEqual({
    ...FILE,
    settings: { ...FILE.settings, language: 'en' },
  });
  expect(currentFigures(ledger).remaining).toBe(210_11);
  expect(sync).toEqual({
    owner: '1b16685b-4b8f-4995-9a11-4577da08b7e4',
    signIn: '5b815003ed5c760d',
    cursor: '1b16685b.axMj4hIb.11.0',
  });
  expect(unsent).toMatchObject([{ deleted: true }, { note: 'Not sent yet' }]);
});

test('it takes an edit and keeps its undo copy', async () => {
  const income = transaction('later', { amountMinor: 100_00, currency: 'ILS' });
  await store.commit((holdings) => editCommit(holdings, [income], NOW));
  await store.sweep();
  const again = new LedgerStore(storage.restart());
  expect(await again.read(({ ledger }) => currentFigures(ledger).remaining)).toBe(230_11);
  expect(await again.undoCopy()).toMatchObject([
    { currency: 'EUR' },
    { percentage: 10 },
    { amountMinor: 70_00, note: 'Before the copy was opened' },
  ]);
});
