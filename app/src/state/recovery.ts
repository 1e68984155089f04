import { ledgerOf, withRecords } from '@tithe/ledger/ledger';
import { missingBasics } from '@tithe/ledger/settings';
import { currentDay } from '@/helpers/clock';
import { deviceCurrency } from '@/helpers/i18n/device-locale';
import { deviceStorage } from '@/helpers/storage/device-storage';
import { salvage, setAside } from '@/helpers/storage/recovery';
import { saveCopy } from './copies';
import { loadLedger, useLedgerState } from './ledger';

/** Saves the records that can still be read, with defaults for lost settings or periods. */
export async function saveSalvage(): Promise<void> {
  const found = ledgerOf(await salvage(deviceStorage));
  const { overview } = useLedgerState.getState();
  const terms = {
    currency: overview?.settings.currency ?? deviceCurrency(),
    percentage: overview?.figures.period.percentage ?? 10,
  };
  const defaults = missingBasics(found, terms, overview?.firstStart ?? currentDay());
  await saveCopy(withRecords(found, defaults));
}

export async function startAgain(): Promise<void> {
  await setAside(deviceStorage);
  await loadLedger();
}
