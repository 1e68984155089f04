import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '@/components/core/card';
import { RoundButton } from '@/components/ui/round-button';
import { SettingRow } from '@/components/ui/setting-row';
import { Sheet } from '@/components/ui/sheet';

const CHOICES = [
  {
    route: 'TransactionForm',
    icon: 'swap-vertical',
    title: 'home.addTransaction',
    testID: 'add-transaction',
  },
  { route: 'PledgeForm', icon: 'calendar', title: 'home.addPledge', testID: 'add-pledge' },
  { route: 'PaymentForm', icon: 'heart', title: 'payment.giveNow', testID: 'add-gift' },
] as const;

export function AddMenu(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <RoundButton
        main
        icon="add"
        label={t('common.add')}
        onPress={() => setOpen(true)}
        testID="add"
      />
      {open && (
        <Sheet title={t('common.add')} onClose={() => setOpen(false)}>
          <Group>
            {CHOICES.map(({ route, title, ...row }) => (
              <SettingRow
                key={route}
                title={t(title)}
                onPress={() => {
                  setOpen(false);
                  navigation.navigate(route);
                }}
                {...row}
              />
            ))}
          </Group>
        </Sheet>
      )}
    </>
  );
}
