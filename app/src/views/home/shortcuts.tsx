import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/core/icon';
import { Tap } from '@/components/core/tap';
import { Text } from '@/components/core/text';
import { radius, shadow, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

const SHORTCUTS = [
  { route: 'PaymentForm', icon: 'heart', title: 'payment.giveNow', testID: 'give-now' },
  { route: 'Wallet', icon: 'wallet', title: 'home.wallet', testID: 'open-wallet' },
  { route: 'Statistics', icon: 'stats-chart', title: 'home.statistics', testID: 'open-statistics' },
] as const;

export function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backgroundColor = usePalette().card;
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ route, icon, title, testID }) => (
        <Tap
          key={route}
          onPress={() => navigation.navigate(route)}
          style={[styles.tile, { backgroundColor }]}
          testID={testID}
        >
          <Icon name={icon} />
          <Text variant="caption" align="center">
            {t(title)}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.m,
    paddingHorizontal: space.xs,
    borderRadius: radius.chip,
    boxShadow: shadow.card,
  },
});
