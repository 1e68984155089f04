import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { Text } from '../core/text';

export interface Figure {
  label: string;
  value: string;
}

interface Props extends Figure {
  /** A result, and not a step toward one. */
  strong?: boolean;
  onBrand?: boolean;
  testID?: string;
}

/** A label at the start and its figure at the end. */
export function FigureLine({ label, value, strong, onBrand, testID }: Props): ReactElement {
  const [main, muted] = onBrand
    ? (['onBrand', 'onBrandMuted'] as const)
    : (['text', 'muted'] as const);
  return (
    <View style={styles.line}>
      <Text variant={strong ? 'row' : 'body'} tone={strong ? main : muted}>
        {label}
      </Text>
      <Text variant={strong ? 'section' : 'row'} tone={main} style={styles.figure} testID={testID}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.m,
  },
  figure: { marginStart: 'auto' },
});
