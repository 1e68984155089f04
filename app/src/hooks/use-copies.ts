import { readLedgerFile } from '@tithe/ledger/file-reader';
import { countsLacking, countsOf, ledgerOf, type Counts, type Ledger } from '@tithe/ledger/ledger';
import { formatMoney } from '@tithe/ledger/money';
import { currentFigures } from '@tithe/ledger/periods';
import { type LedgerRecord } from '@tithe/ledger/records';
import { currentDay } from '@/helpers/clock';
import { pickFile } from '@/helpers/files/pick-file';
import { i18n } from '@/helpers/i18n';
import { faultText } from '@/helpers/i18n/faults';
import { notify, notifyFailure } from '@/helpers/notices';
import { hasAccount } from '@/state/account';
import { restoreRecords, saveCopy, undoRestore } from '@/state/copies';
import { confirm, inform } from '@/state/dialog';
import { ledgerStore, useLedgerState } from '@/state/ledger';
import { usePreferences } from '@/state/preferences';
import { useTask, type Task } from './use-task';

const { t } = i18n;

/** "12 transactions", "3 people" and so on, for each kind that there is some of. */
export function countLines(counts: Counts): string[] {
  return (Object.keys(counts) as (keyof Counts)[])
    .filter((kind) => counts[kind] > 0)
    .map((kind) => t(`count.${kind}`, { count: counts[kind] }));
}

function contentsOf(ledger: Ledger): string[] {
  const { language } = usePreferences.getState();
  const remaining = currentFigures(ledger)?.remaining ?? 0;
  const amount = formatMoney(Math.abs(remaining), {
    language,
    currency: ledger.settings?.currency ?? '',
  });
  return [
    t('copy.holds', {
      list: countLines(countsOf(ledger)).join(', ') || t('count.transactions', { count: 0 }),
    }),
    t(remaining < 0 ? 'copy.surplus' : 'copy.remaining', { amount }),
  ];
}

/** Shows what checked records hold, asks, puts them in place of the ledger and offers to undo. */
export async function offerRestore(
  records: LedgerRecord[],
  words: { title: string; action: string; done: string },
): Promise<void> {
  const replacing = useLedgerState.getState().overview !== undefined;
  const lines = contentsOf(ledgerOf(records));
  const lost = countLines(await ledgerStore.read(({ ledger }) => countsLacking(ledger, records)));
  if (lost.length > 0) lines.push(t('copy.removes', { list: lost.join(', ') }));
  if (replacing) lines.push(t((await hasAccount()) ? 'copy.replacesEverywhere' : 'copy.replaces'));
  if (!(await confirm({ ...words, lines }))) return;
  await restoreRecords(records);
  notify(words.done, replacing ? undoRestore : undefined);
}

export function useSaveCopy(): Task {
  return useTask(() =>
    saveCopy().catch((error) => notifyFailure(faultText(error, 'copy.saveFailed'))),
  );
}

export function useOpenCopy(): Task {
  const open = async (): Promise<void> => {
    const bytes = await pickFile();
    if (!bytes) return;
    const records = await readLedgerFile(bytes, currentDay());
    await offerRestore(records, {
      title: t('copy.openTitle'),
      action: t('copy.open'),
      done: t('copy.opened'),
    });
  };
  return useTask(() =>
    open().catch((error) =>
      inform(t('copy.notOpened'), faultText(error, 'copy.openFailed'), t('common.nothingChanged')),
    ),
  );
}
