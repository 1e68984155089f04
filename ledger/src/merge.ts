import { type Draft, type LedgerRecord } from './records';

/** The stamp of a value that nobody chose or dated, such as an onboarding default. */
export const OLDEST = 1;

/** The conflict rule, for devices and servers alike: only a strictly newer version wins. */
export function supersedes(
  incoming: Pick<LedgerRecord, 'updatedAt'>,
  held: Pick<LedgerRecord, 'updatedAt'> | undefined,
): boolean {
  return held === undefined || incoming.updatedAt > held.updatedAt;
}

/** Makes an edit newer than the version it replaces, even on a clock that runs behind. */
export function stamp(draft: Draft, previous: LedgerRecord | undefined, now: number): LedgerRecord {
  const updatedAt = Math.max(now, (previous?.updatedAt ?? OLDEST) + 1);
  if (draft.deleted) {
    return { kind: draft.kind, id: draft.id, deleted: true, updatedAt, unsent: true };
  }
  const createdAt = draft.createdAt ?? (previous ? undefined : now);
  return { ...draft, createdAt, updatedAt, unsent: true };
}
