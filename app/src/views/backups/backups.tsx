import { BACKUPS_KEPT, type Backup } from '@tithe/ledger/protocol';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '@/components/core/card';
import { Page } from '@/components/core/page';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { SettingRow } from '@/components/ui/setting-row';
import { backupFaultText, useRestoreBackup } from '@/hooks/use-backups';
import { useFormat } from '@/hooks/use-format';
import { useTask } from '@/hooks/use-task';
import { currentCloud, signIn, useAccount } from '@/state/account';
import { listBackups, useBackups } from '@/state/backups';
import { PremiumGate } from '../premium/premium-gate';
import { BackUpRow } from './back-up-row';

function KeptRow({ backup }: { backup: Backup }): ReactElement {
  const { t } = useTranslation();
  const time = useFormat().instant(backup.createdAt);
  const restore = useRestoreBackup(backup);
  const title = t('premium.backupsRestore');
  return (
    <ListRow
      title={time}
      caption={t('premium.backupsSize', { kilobytes: Math.ceil(backup.sizeBytes / 1024) })}
      action={
        <Button
          small
          look="plain"
          title={title}
          label={`${title}: ${time}`}
          onPress={restore.run}
          busy={restore.busy}
          testID="restore-backup"
        />
      }
    />
  );
}

async function refresh(): Promise<void> {
  const cloud = currentCloud();
  if (cloud) await listBackups(cloud);
}

function KeptList(): ReactElement {
  const { t } = useTranslation();
  const { kept, failure } = useBackups();
  const retry = useTask(refresh);
  useEffect(() => void refresh(), []);
  return (
    <>
      {failure !== undefined && (
        <Banner tone="danger" text={backupFaultText(failure)} testID="backups-fault">
          <Button
            small
            title={t('common.retry')}
            onPress={retry.run}
            busy={retry.busy}
            testID="retry"
          />
        </Banner>
      )}
      {(kept || failure === undefined) && (
        <Group caption={t('premium.backupsKept')}>
          {kept?.map((backup) => (
            <KeptRow key={backup.id} backup={backup} />
          ))}
          {!kept && <SettingRow title={t('common.loading')} />}
          {kept?.length === 0 && (
            <SettingRow title={t('premium.backupsNone')} testID="no-backups" />
          )}
        </Group>
      )}
    </>
  );
}

/** Making a backup needs premium. Restoring one never does: it is the user's own data. */
export function Backups(): ReactElement {
  const { t } = useTranslation();
  const signInId = useAccount((account) => account.signInId);
  return (
    <Page title={t('premium.backupsTitle')} exit="back">
      <PremiumGate pitch={t('premium.benefitBackups')}>
        <Group footnote={t('premium.backupsRule', { kept: BACKUPS_KEPT })}>
          <BackUpRow />
        </Group>
      </PremiumGate>
      {signInId ? (
        <KeptList key={signInId} />
      ) : (
        <Group>
          <SettingRow
            icon="log-in"
            title={t('premium.backupsSignIn')}
            onPress={() => void signIn()}
            testID="backups-sign-in"
          />
        </Group>
      )}
    </Page>
  );
}
