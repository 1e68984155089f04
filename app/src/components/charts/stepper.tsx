import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Icon } from '../core/icon';
import { Tap } from '../core/tap';
import { Text } from '../core/text';

const ARROWS = {
  earlier: { step: -1, icon: 'arrow-back' },
  later: { step: 1, icon: 'arrow-forward' },
} as const;

interface Props {
  title: string;
  canStep(step: -1 | 1): boolean;
  onStep(step: -1 | 1): void;
  testID: string;
}

/** A month or a year between two arrows. */
export function Stepper({ title, canStep, onStep, testID }: Props): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = usePalette().chip;
  const arrow = (name: keyof typeof ARROWS): ReactElement => {
    const { step, icon } = ARROWS[name];
    const disabled = !canStep(step);
    return (
      <Tap
        label={t(`premium.${name}Step`, { title })}
        disabled={disabled}
        onPress={() => onStep(step)}
        style={[styles.arrow, { backgroundColor }, disabled && styles.disabled]}
        testID={`${testID}-${name}`}
      >
        <Icon name={icon} tone="onChip" size={20} />
      </Tap>
    );
  };
  return (
    <View style={styles.row}>
      {arrow('earlier')}
      <Text variant="section" align="center" aria-live="polite" testID={`${testID}-title`}>
        {title}
      </Text>
      {arrow('later')}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.s,
  },
  arrow: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.button },
  disabled: { opacity: 0.35 },
});
