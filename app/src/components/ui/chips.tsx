import { type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, space, type IconName, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Icon } from '../core/icon';
import { Tap } from '../core/tap';
import { Text } from '../core/text';

export interface Option<V> {
  value: V;
  label: string;
  testID?: string;
}

/** An option for each value, with the test id `<group>-<value>`. */
export function optionsOf<V extends string | number>(
  values: readonly V[],
  group: string,
  labelOf: (value: V) => string,
): Option<V>[] {
  return values.map((value) => ({ value, label: labelOf(value), testID: `${group}-${value}` }));
}

interface ChipProps {
  title: string;
  onPress(): void;
  chosen?: boolean;
  icon?: IconName;
  /** One of a set of which exactly one is chosen. */
  radio?: boolean;
  /** On or off by itself. */
  toggle?: boolean;
  onBrand?: boolean;
  half?: boolean;
  testID?: string;
}

function tonesOf(chosen: boolean, onBrand: boolean): [fill: Tone, text: Tone] {
  if (onBrand) return chosen ? ['onBrand', 'brand'] : ['onBrandWash', 'onBrand'];
  return chosen ? ['chosen', 'onChosen'] : ['chip', 'onChip'];
}

export function Chip({
  title,
  chosen = false,
  icon,
  radio,
  toggle,
  onBrand = false,
  half,
  ...rest
}: ChipProps): ReactElement {
  const palette = usePalette();
  const [fill, tone] = tonesOf(chosen, onBrand);
  return (
    <Tap
      feel="medium"
      style={[styles.target, half && styles.half]}
      {...((radio || toggle) && { role: radio ? 'radio' : 'checkbox', 'aria-checked': chosen })}
      {...rest}
    >
      <View style={[styles.chip, { backgroundColor: palette[fill] }]}>
        {icon && <Icon name={icon} tone={tone} size={16} />}
        <Text variant="secondary" tone={tone} style={styles.title}>
          {title}
        </Text>
      </View>
    </Tap>
  );
}

interface ChoiceProps<V> {
  label: string;
  options: readonly Option<V>[];
  value: V;
  onChange(value: V): void;
  onBrand?: boolean;
  /** The chips share the whole width, two to a line. */
  fill?: boolean;
}

/** Chips of which one is chosen. They wrap. */
export function ChipChoice<V>({
  label,
  options,
  value,
  onChange,
  onBrand,
  fill,
}: ChoiceProps<V>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.choice, fill && styles.whole]}>
      {options.map((option, index) => (
        <Chip
          key={index}
          radio
          title={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
          onBrand={onBrand}
          half={fill}
          testID={option.testID}
        />
      ))}
    </View>
  );
}

/** One line of chips under a title, which scrolls sideways from edge to edge. */
export function ChipStrip({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    paddingVertical: 3,
    maxWidth: '100%',
    borderRadius: radius.chip,
  },
  whole: { width: '100%' },
  half: { flexGrow: 1, minWidth: '47%' },
  chip: {
    minHeight: 38,
    borderRadius: radius.chip,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  title: { fontWeight: '600' },
  choice: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s, maxWidth: '100%' },
  strip: { marginHorizontal: -space.gutter, flexGrow: 0 },
  stripContent: { paddingHorizontal: space.gutter, gap: space.s },
});
