import { countsOf, recordsOf, type Ledger } from '@tithe/ledger/ledger';
import { type Backup } from '@tithe/ledger/protocol';

const DAY_MS = 24 * 60 * 60 * 1000;
const SUM_MODULUS = 2 ** 50;

/** The last backup that this device made. */
export interface OwnBackup {
  id: string;
  /** By this device's clock. */
  madeAt: number;
  fingerprint: string;
}

/** Differs after any edit, as each raises its record's stamp. The records' order plays no part. */
export function fingerprintOf(ledger: Ledger): string {
  const stamps = recordsOf(ledger).reduce((sum, one) => (sum + one.updatedAt) % SUM_MODULUS, 0);
  return `${ledger.size}:${stamps}`;
}

/** Once a day for the account, and never an empty or equal one: it would push out a good one. */
export function isBackupDue(
  ledger: Ledger,
  kept: readonly Backup[],
  own: OwnBackup | undefined,
  now: number,
): boolean {
  // A time far ahead came from a wrong clock, and must not hold backups back until it arrives.
  const recent = (time: number | undefined): boolean =>
    time !== undefined && Math.abs(now - time) <= DAY_MS;
  const mine = kept.some(({ id }) => id === own?.id) ? own : undefined;
  if (recent(kept[0]?.createdAt) || recent(mine?.madeAt)) return false;
  const hasEntries = Object.values(countsOf(ledger)).some((count) => count > 0);
  return hasEntries && fingerprintOf(ledger) !== mine?.fingerprint;
}
