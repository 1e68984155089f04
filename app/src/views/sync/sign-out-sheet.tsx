import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/core/text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useTask } from '@/hooks/use-task';
import { signOutAnd, useSync } from '@/state/sync';

/** Its warning follows the sync, so it goes once the last change is sent. */
export function SignOutSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { firstPullEnded, unsent } = useSync();
  const keep = useTask(() => signOutAnd('keep'));
  const clear = useTask(() => signOutAnd('clear'));
  const warning = firstPullEnded
    ? unsent > 0 && t('sync.clearLoses', { count: unsent })
    : t('sync.clearUnsynced');

  const footer = (
    <>
      <Button title={t('sync.keep')} busy={keep.busy} onPress={keep.run} testID="sign-out-keep" />
      <Button
        title={t(warning ? 'sync.clearAnyway' : 'sync.clear')}
        look={warning ? 'danger' : 'plain'}
        busy={clear.busy}
        onPress={clear.run}
        testID="sign-out-clear"
      />
    </>
  );
  return (
    <Sheet title={t('sync.signOut')} onClose={onClose} footer={footer}>
      {warning && <Banner tone="danger" text={warning} testID="unsent-warning" />}
      <Text>{t('sync.signOutBody')}</Text>
    </Sheet>
  );
}
