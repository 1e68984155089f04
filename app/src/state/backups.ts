import { type Ledger } from '@tithe/ledger/ledger';
import { BACKUPS_KEPT, MAX_BACKUP_BYTES, type Backup } from '@tithe/ledger/protocol';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { ApiError } from '@/helpers/api/api-error';
import { type Cloud } from '@/helpers/api/cloud';
import { packBackup } from '@/helpers/backups/archive';
import { fingerprintOf, isBackupDue, type OwnBackup } from '@/helpers/backups/schedule';
import { onErase } from '@/helpers/deletion/erase-tasks';
import { deviceStorage } from '@/helpers/storage/device-storage';
import { currentCloud, useAccount } from './account';
import { deviceState } from './device-state';
import { ledgerStore } from './ledger';
import { usePreferences } from './preferences';
import { usePremium } from './premium';
import { useSync } from './sync-status';

interface BackupList {
  /** The present sign-in's backups, newest first, once the server has listed them. */
  kept?: Backup[];
  /** Why the latest listing failed. */
  failure?: unknown;
}

export const useBackups = create<BackupList>(() => ({}));

export const useOwnBackup = deviceState<{ userId?: string; own?: OwnBackup }>('last-backup', {});

/** One backup at a time, among all tabs. */
const alone = (work: () => Promise<void>): Promise<void> => deviceStorage.exclusive('backup', work);

const storedLedger = (): Promise<Ledger> => ledgerStore.read((holdings) => holdings.ledger);

/** Undefined on a failure, which the store then holds. */
export async function listBackups(cloud: Cloud): Promise<Backup[] | undefined> {
  const outcome: BackupList = await cloud.listBackups().then(
    (kept) => ({ kept, failure: undefined }),
    (failure: unknown) => ({ failure }),
  );
  if (cloud === currentCloud()) useBackups.setState(outcome);
  return outcome.kept;
}

async function upload(cloud: Cloud, ledger: Ledger): Promise<void> {
  const packed = await packBackup(ledger, usePreferences.getState().language);
  if (packed.length > MAX_BACKUP_BYTES) throw new ApiError('too_large');
  const backup = await cloud.saveBackup(packed);
  useBackups.setState(({ kept }) => ({
    kept: kept && [backup, ...kept.filter(({ id }) => id !== backup.id)].slice(0, BACKUPS_KEPT),
  }));
  const own = { id: backup.id, madeAt: Date.now(), fingerprint: fingerprintOf(ledger) };
  // The backup is made. Without this note, the worst is an equal one tomorrow.
  await useOwnBackup.update({ userId: cloud.userId, own }).catch(() => undefined);
}

export async function backUpNow(cloud: Cloud): Promise<void> {
  await alone(async () => upload(cloud, await storedLedger()));
  await listBackups(cloud);
}

function backUpIfDue(cloud: Cloud): Promise<void> {
  return alone(async () => {
    const [kept, ledger] = await Promise.all([listBackups(cloud), storedLedger()]);
    await useOwnBackup.load();
    const { own } = useOwnBackup.getState();
    if (kept && isBackupDue(ledger, kept, own, Date.now())) await upload(cloud, ledger);
  });
}

/** Tries one automatic backup for each opening of the app, as soon as one is possible. */
export function startBackups(): void {
  let tried = false;
  function tryOnce(): void {
    const cloud = currentCloud();
    const { online, firstPullEnded } = useSync.getState();
    if (tried || !cloud || !online || !firstPullEnded || !usePremium.getState().active) return;
    tried = true;
    // A failure waits for the next opening.
    backUpIfDue(cloud).catch(() => undefined);
  }

  useSync.subscribe(tryOnce);
  usePremium.subscribe(tryOnce);
  useAccount.subscribe(({ signInId }, before) => {
    if (signInId === before.signInId) return;
    useBackups.setState({}, true);
    tried = false;
  });
  AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    tried = false;
    tryOnce();
  });
  // Waits for a backup in flight, whose note would otherwise be written after the erase.
  onErase(() => alone(async () => undefined));
  useOwnBackup.load().catch(() => undefined);
}
