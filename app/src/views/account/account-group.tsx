import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '@/components/core/card';
import { SettingRow } from '@/components/ui/setting-row';
import { config } from '@/helpers/config';
import { useTask } from '@/hooks/use-task';
import { useAccount } from '@/state/account';
import { offerEraseOrKeep } from '@/state/account-prompts';
import { signIn, useSignIn } from '@/state/sign-in';
import { signOutAnd } from '@/state/sync';
import { SyncRows } from '../sync/sync-rows';

function SignInRow({ again }: { again: boolean }): ReactElement {
  const { t } = useTranslation();
  const finishing = useSignIn((progress) => progress.finishing);
  const hint = again ? 'account.expiredHint' : 'account.signInHint';
  return (
    <SettingRow
      icon="logo-google"
      title={t(again ? 'account.signInAgain' : 'account.signIn')}
      detail={t(config.googleSignIn ? hint : 'account.notSetUp')}
      onPress={signIn}
      busy={finishing}
      testID="sign-in"
    />
  );
}

export function AccountGroup(): ReactElement {
  const { t } = useTranslation();
  const { status, email } = useAccount();
  const decide = useTask(offerEraseOrKeep);
  const leave = useTask(() => signOutAnd('keep'));
  return (
    <Group caption={t('account.title')}>
      {status !== 'signedOut' && (
        <SettingRow
          icon="person-circle"
          title={email ?? t('account.googleAccount')}
          detail={t(`account.${status}Status`)}
          danger={status !== 'signedIn'}
          onPress={status === 'deleted' ? decide.run : undefined}
          testID="account"
        />
      )}
      {(status === 'signedOut' || status === 'expired') && (
        <SignInRow again={status === 'expired'} />
      )}
      {status === 'expired' && (
        <SettingRow
          icon="log-out"
          title={t('sync.signOut')}
          onPress={leave.run}
          testID="sign-out"
        />
      )}
      {status === 'signedIn' && <SyncRows />}
    </Group>
  );
}
