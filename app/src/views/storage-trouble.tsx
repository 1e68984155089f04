import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/core/page';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useTask } from '@/hooks/use-task';
import { confirm } from '@/state/dialog';
import { loadLedger, useLedgerState } from '@/state/ledger';
import { saveSalvage, startAgain } from '@/state/recovery';

/** Stands in for the app while the stored ledger cannot be used, so that nothing overwrites it. */
export function StorageTrouble(): ReactElement {
  const { t } = useTranslation();
  const fault = useLedgerState((state) => state.fault ?? 'unreadable');
  const retry = useTask(loadLedger);
  const salvage = useTask(saveSalvage);
  const restart = useTask(async () => {
    const action = t('fault.startAgain');
    if (
      await confirm({ title: action, lines: [t('fault.startAgainBody')], action, danger: true })
    ) {
      await startAgain();
    }
  });
  return (
    <Page title={t('common.appName')}>
      <EmptyState icon="warning" title={t('fault.title')} body={t(`fault.${fault}`)} />
      <Button title={t('common.retry')} onPress={retry.run} busy={retry.busy} testID="retry" />
      {fault === 'damaged' && (
        <>
          <Button
            look="plain"
            title={t('fault.salvage')}
            onPress={salvage.run}
            busy={salvage.busy}
            testID="salvage"
          />
          <Button
            look="plain"
            title={t('fault.startAgain')}
            onPress={restart.run}
            testID="start-again"
          />
        </>
      )}
    </Page>
  );
}
