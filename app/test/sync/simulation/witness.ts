import { keyOf, type LedgerRecord } from '@tithe/ledger/records';

type Copy = Record<string, LedgerRecord>;

interface Edit {
  /** The version that the user was looking at. */
  before: LedgerRecord | undefined;
  after: LedgerRecord;
}

export const textOf = (record: LedgerRecord | undefined) =>
  JSON.stringify(record ?? null, record && Object.keys(record).sort());

const versionOf = ({ unsent, ...record }: LedgerRecord) => textOf(record);

const covers = (copy: Copy, { after }: Edit) =>
  (copy[keyOf(after)]?.updatedAt ?? 0) >= after.updatedAt;

/** Remembers what users did, and judges the outcome with no help from the sync code. */
export class Witness {
  private acknowledged: Edit[] = [];
  private readonly made = new Set<string>();

  /** The edit may be stored, though a crash may keep the user from hearing so. */
  attempted(record: LedgerRecord) {
    this.made.add(versionOf(record));
  }

  /** The app said "Saved". */
  acknowledge(before: LedgerRecord | undefined, after: LedgerRecord) {
    this.acknowledged.push({ before, after });
  }

  /** A copy was given up on purpose. What only it held is no longer owed to anybody. */
  discarded(copy: Copy, others: Copy[]) {
    this.acknowledged = this.acknowledged.filter(
      (edit) => !covers(copy, edit) || others.some((other) => covers(other, edit)),
    );
  }

  check(final: Copy) {
    for (const edit of this.acknowledged) {
      const kept = final[keyOf(edit.after)];
      if (!covers(final, edit) || kept.updatedAt <= (edit.before?.updatedAt ?? 0)) {
        throw new Error(`Lost: ${textOf(edit.after)} gave way to ${textOf(kept)}`);
      }
      if (!this.made.has(versionOf(kept))) throw new Error(`Nobody made ${textOf(kept)}`);
    }
  }
}
