import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/core/page';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { reportCrash } from '@/helpers/crash/reports';
import { useSaveCopy } from '@/hooks/use-copies';
import { useLedgerState } from '@/state/ledger';

/** Stands in for the whole app, navigation included, after a screen has thrown. */
export function CrashScreen({ error, retry }: { error: unknown; retry(): void }): ReactElement {
  const { t } = useTranslation();
  const hasLedger = useLedgerState((state) => state.overview !== undefined);
  const save = useSaveCopy();
  useEffect(() => reportCrash(error), [error]);
  return (
    <Page title={t('common.appName')}>
      <EmptyState icon="bug" title={t('premium.crashTitle')} body={t('premium.crashBody')} />
      <Button title={t('common.retry')} onPress={retry} testID="retry" />
      {hasLedger && (
        <Button
          look="plain"
          title={t('copy.save')}
          onPress={save.run}
          busy={save.busy}
          testID="save-copy"
        />
      )}
    </Page>
  );
}
