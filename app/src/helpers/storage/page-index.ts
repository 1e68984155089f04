import { EMPTY_LEDGER, withRecords, type Ledger } from '@tithe/ledger/ledger';
import { type Kind, type LedgerRecord, type RecordRef } from '@tithe/ledger/records';
import { type Page } from './pages';

/** Values by kind and id, without building a key for each of many records. */
export class RecordMap<V> {
  private readonly kinds = new Map<Kind, Map<string, V>>();

  get({ kind, id }: RecordRef): V | undefined {
    return this.kinds.get(kind)?.get(id);
  }

  set({ kind, id }: RecordRef, value: V): void {
    let values = this.kinds.get(kind);
    if (!values) this.kinds.set(kind, (values = new Map()));
    values.set(id, value);
  }

  delete({ kind, id }: RecordRef): void {
    this.kinds.get(kind)?.delete(id);
  }

  values(): V[] {
    return [...this.kinds.values()].flatMap((values) => [...values.values()]);
  }
}

const recordsOn = (pages: readonly Page[]): LedgerRecord[] => pages.flatMap((page) => page.records);

function without<T>(items: readonly T[], unwanted: readonly T[]): readonly T[] {
  if (items.length === 0 || unwanted.length === 0) return items;
  const set = new Set(unwanted);
  return items.filter((item) => !set.has(item));
}

/** The pages in memory, the ledger that they make, and which page holds which record. */
export class PageIndex {
  pages: readonly Page[] = [];
  ledger: Ledger = EMPTY_LEDGER;
  /** Built at the first edit, as reading needs none. */
  private homes: RecordMap<Page> | undefined;
  private readonly unsentByPage = new WeakMap<Page, LedgerRecord[]>();

  pageOf(ref: RecordRef): Page | undefined {
    if (!this.homes) {
      this.homes = new RecordMap();
      this.note(this.pages);
    }
    return this.homes.get(ref);
  }

  /** Tombstones are found too. */
  find(ref: RecordRef): LedgerRecord | undefined {
    return this.pageOf(ref)?.records.find(({ kind, id }) => id === ref.id && kind === ref.kind);
  }

  all(): LedgerRecord[] {
    return recordsOn(this.pages);
  }

  unsent(): LedgerRecord[] {
    return this.pages.flatMap((page) => {
      const records = this.unsentByPage.get(page) ?? page.records.filter((r) => r.unsent);
      this.unsentByPage.set(page, records);
      return records;
    });
  }

  /** Works out the ledger that these pages make. Nothing changes until `adopt` is called. */
  preview(pages: readonly Page[]): { ledger: Ledger; adopt(): void } {
    const gone = without(this.pages, pages);
    const come = without(pages, this.pages);
    const [before, after] = [recordsOn(gone), recordsOn(come)];
    const ledger =
      gone.length + come.length === 0
        ? this.ledger
        : withRecords(this.ledger, without(after, before), without(before, after));
    return {
      ledger,
      adopt: () => {
        this.pages = pages;
        this.ledger = ledger;
        for (const record of before) this.homes?.delete(record);
        this.note(come);
      },
    };
  }

  private note(pages: readonly Page[]): void {
    const { homes } = this;
    if (!homes) return;
    for (const page of pages) for (const record of page.records) homes.set(record, page);
  }
}
