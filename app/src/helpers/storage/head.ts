import { type Overview } from '@tithe/ledger/overview';
import { type KeyValue } from './key-value';
import { seal, unseal } from './seal';
import { StorageFault } from './storage-fault';
import { type SyncState } from './sync-state';

/** Version 1 had no rows, so its pages read as they are. */
export const STORE_VERSION = 2;
export const HEAD_KEY = 'ledger:head';
export const PAGE_PREFIX = 'ledger:page:';

/** The one value whose writing commits a change. Pages that it does not name do not count. */
export interface Head {
  version: number;
  /** Names this ledger's pages, apart from those of one that was erased or set aside. */
  series: string;
  nextPage: number;
  pages: number[];
  /** The ledger as it was before it was last replaced. */
  undo?: { pages: number[]; keptAt: number };
  /** What Home shows, so that a start reads this value alone. */
  overview?: Overview;
  sync: SyncState;
}

export function blankHead(): Head {
  const series = Date.now().toString(36) + Math.random().toString(36).slice(2, 8);
  return { version: STORE_VERSION, series, nextPage: 1, pages: [], sync: {} };
}

export function pageKey({ series }: Pick<Head, 'series'>, page: number | ''): string {
  return `${PAGE_PREFIX}${series}:${page}`;
}

/** Every page that must stay. */
export function keysInUse(head: Head): Set<string> {
  return new Set([...head.pages, ...(head.undo?.pages ?? [])].map((page) => pageKey(head, page)));
}

/** Undefined only on a device that has never held a ledger. */
export async function readHead(storage: KeyValue): Promise<Head | undefined> {
  const [stored] = await storage.getMany([HEAD_KEY]);
  if (stored === undefined) {
    const keys = await storage.keys();
    if (!keys.some((key) => key.startsWith(PAGE_PREFIX))) return undefined;
  }
  const head = unseal<Head>(stored);
  if (head.version > STORE_VERSION) throw new StorageFault('newer');
  return head;
}

export function headEntry(head: Head): [string, string] {
  return [HEAD_KEY, seal(JSON.stringify(head))];
}
