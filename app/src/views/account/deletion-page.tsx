import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Page } from '@/components/core/page';
import { Text } from '@/components/core/text';
import { hideBriefNotice } from '@/helpers/notices';
import { Loss, Point, Topic } from './points';

/** What the two deletion screens share. */

interface PageProps {
  title: string;
  footer: ReactNode;
  children: ReactNode;
}

export function DeletionPage(props: PageProps): ReactElement {
  useEffect(hideBriefNotice, []);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Page exit="back" {...props} />
    </KeyboardAvoidingView>
  );
}

export function CloudLosses({ email }: { email: string | undefined }): ReactElement {
  const { t } = useTranslation();
  return (
    <Topic title={t('account.deleteFromCloud')} testID="cloud-losses">
      {email !== undefined && <Text variant="row">{email}</Text>}
      <Loss text={t('account.deleteCloudRecords')} />
      <Loss text={t('account.deleteCloudBackups')} />
      <Loss text={t('account.deleteCloudAccount')} />
    </Topic>
  );
}

/** What no deletion can reach. */
export function Survivors({ otherDevices }: { otherDevices: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Topic title={t('account.deleteStays')}>
      <Point icon="card" text={t('account.deleteSubscription')} />
      <Point icon="document" text={t('account.deleteOwnCopies')} />
      {otherDevices && <Point icon="phone-portrait" text={t('account.deleteOtherDevices')} />}
    </Topic>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
