import { OLDEST, stamp } from '@tithe/ledger/merge';
import { FIRST_PERIOD_ID, type LedgerRecord, type RecordRef } from '@tithe/ledger/records';

const NOT_CONTENT = new Set(['updatedAt', 'createdAt', 'unsent']);

/** The record as the cloud holds it. */
export function asSent({ unsent: _mark, ...record }: LedgerRecord): LedgerRecord {
  return record;
}

export function asUnsent(record: LedgerRecord): LedgerRecord {
  return { ...record, unsent: true };
}

/** Whether two versions say the same, whenever they were made. */
export function sameContent(a: LedgerRecord, b: LedgerRecord): boolean {
  const [left, right]: Record<string, unknown>[] = [{ ...a }, { ...b }];
  return Object.keys({ ...a, ...b }).every(
    (name) =>
      NOT_CONTENT.has(name) || JSON.stringify(left?.[name]) === JSON.stringify(right?.[name]),
  );
}

/** Whether taking the cloud's version drops something that the user did on this device. */
export function losesEdit(held: LedgerRecord, winner: LedgerRecord): boolean {
  return held.unsent === true && held.updatedAt > OLDEST && !sameContent(held, winner);
}

/** Without its settings or its first period a ledger would read as never set up. */
export function isEssential({ kind, id }: RecordRef): boolean {
  return kind === 'settings' || (kind === 'period' && id === FIRST_PERIOD_ID);
}

/** What to store for the cloud's version. An essential record outlives its deletion. */
export function adopted(
  incoming: LedgerRecord,
  held: LedgerRecord | undefined,
  now: number,
): LedgerRecord {
  return incoming.deleted && held && isEssential(held) ? stamp(held, incoming, now) : incoming;
}
