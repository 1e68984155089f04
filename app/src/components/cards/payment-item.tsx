import { useNavigation } from '@react-navigation/native';
import { type Payment } from '@tithe/ledger/records';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { discs } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useLedger, useUncounted } from '@/hooks/use-ledger';
import { Disc } from '../core/icon';
import { ListRow } from '../ui/list-row';
import { Pill } from '../ui/pill';

/** A payment whose pledge is missing is a plain gift. */
export function PaymentItem({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const pledge = useLedger().pledges.get(payment.pledgeId ?? '');
  const early = useUncounted(payment.date);
  return (
    <ListRow
      lead={<Disc colour={discs.blue} icon={pledge ? 'checkmark' : 'heart'} />}
      caption={`${format.day(payment.date)} · ${t(`method.${payment.method}`)}`}
      title={pledge ? pledge.note || t('payment.onPledge') : t('payment.gift')}
      amount={format.money(payment.amountMinor)}
      details={early && <Pill text={t('period.uncounted')} tone="warning" />}
      onPress={() => navigation.navigate('PaymentForm', { id: payment.id })}
      testID="payment-row"
    />
  );
}
