import { useNavigation } from '@react-navigation/native';
import { paymentsOf } from '@tithe/ledger/ledger';
import { type Pledge } from '@tithe/ledger/records';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PaymentItem } from '@/components/cards/payment-item';
import { Group } from '@/components/core/card';
import { SettingRow } from '@/components/ui/setting-row';
import { useLedger } from '@/hooks/use-ledger';

/** What a saved pledge's form shows besides its fields. */

const MOST_PAYMENTS = 12;

export function PledgeActions({ pledgeId }: { pledgeId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Group>
      <SettingRow
        icon="heart"
        title={t('payment.record')}
        onPress={() => navigation.navigate('PaymentForm', { pledgeId })}
        testID="record-payment"
      />
      <SettingRow
        icon="notifications"
        title={t('pledge.remindMe')}
        onPress={() => navigation.navigate('ReminderForm', { pledgeId })}
        testID="remind-me"
      />
    </Group>
  );
}

export function PledgePayments({ pledge }: { pledge: Pledge }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger();
  const payments = useMemo(
    () => paymentsOf(ledger).filter((payment) => payment.pledgeId === pledge.id),
    [ledger, pledge.id],
  );
  if (payments.length === 0) return null;
  const id = ledger.people.get(pledge.personId)?.id;
  return (
    <Group caption={t('person.payments')}>
      {payments.slice(0, MOST_PAYMENTS).map((payment) => (
        <PaymentItem key={payment.id} payment={payment} />
      ))}
      {payments.length > MOST_PAYMENTS && (
        <SettingRow title={t('common.all')} onPress={() => navigation.navigate('Person', { id })} />
      )}
    </Group>
  );
}
