import { recordsOf } from '@tithe/ledger/ledger';
import { MAX_RECORDS } from '@tithe/ledger/limits';
import { stamp } from '@tithe/ledger/merge';
import { keyOf, removal, type Draft, type LedgerRecord } from '@tithe/ledger/records';
import { Refusal } from '@tithe/ledger/refusal';
import { type Commit, type Holdings } from './ledger-store';

/** The user's edit: each record is stamped newer than the one it replaces, and marked unsent. */
export function editCommit(holdings: Holdings, drafts: readonly Draft[], now: number): Commit {
  let growth = 0;
  const put = drafts.map((draft) => {
    const previous = holdings.find(draft);
    growth += Number(!draft.deleted) - Number(previous?.deleted === false);
    return stamp(draft, previous, now);
  });
  if (growth > 0 && holdings.ledger.size + growth > MAX_RECORDS) throw new Refusal('ledgerFull');
  return { put };
}

/** The drafts that would take an edit back. */
export function reversalOf(holdings: Holdings, drafts: readonly Draft[]): Draft[] {
  return drafts.map((draft) => holdings.find(draft) ?? removal(draft));
}

/**
 * Opening a copy or restoring a backup. Signed in, it is an edit that reaches every device. Signed
 * out, the records keep their own stamps, so that an old copy cannot overwrite the cloud later.
 */
export function restoreCommit(
  holdings: Holdings,
  records: readonly LedgerRecord[],
  signedIn: boolean,
  now: number,
): Commit {
  const undo = holdings.ledger.settings ? 'keep' : undefined;
  if (!signedIn) {
    const put = records.map((record): LedgerRecord => ({ ...record, unsent: true }));
    return { put, replace: true, undo, sync: { owner: holdings.sync.owner } };
  }
  const live = records.filter((record) => !record.deleted);
  const brought = new Set(live.map(keyOf));
  const others = recordsOf(holdings.ledger).filter((record) => !brought.has(keyOf(record)));
  return { ...editCommit(holdings, [...live, ...others.map(removal)], now), undo };
}
