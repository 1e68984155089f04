import { type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, space, type IconName, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Icon } from '../core/icon';
import { Tap } from '../core/tap';
import { Text } from '../core/text';

/** Fill and text. `white` and `glass` are for the brand green. */
const LOOKS = {
  primary: ['accent', 'onChosen'],
  plain: ['chip', 'onChip'],
  danger: ['danger', 'onChosen'],
  link: ['clear', 'accent'],
  white: ['onBrand', 'brand'],
  glass: ['onBrandWash', 'onBrand'],
  onBrandLink: ['clear', 'onBrand'],
} satisfies Record<string, [Tone, Tone]>;

interface Props {
  title: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  /** For use inside a row or a title. */
  small?: boolean;
  /** Shares a row's width with the others in it. */
  grow?: boolean;
  busy?: boolean;
  /** For screen readers, when the title alone does not say enough. */
  label?: string;
  testID?: string;
}

export function Button({
  title,
  look = 'primary',
  icon,
  small,
  grow,
  busy,
  ...rest
}: Props): ReactElement {
  const palette = usePalette();
  const [fill, tone] = LOOKS[look];
  return (
    <Tap
      aria-busy={busy}
      style={[
        styles.pill,
        small && styles.small,
        grow && styles.grow,
        { backgroundColor: palette[fill] },
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={20} />
      )}
      <Text variant={small ? 'caption' : 'amount'} tone={tone} align="center">
        {title}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 50,
    maxWidth: '100%',
    borderRadius: radius.button,
    paddingHorizontal: space.group,
    paddingVertical: space.s,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
  },
  grow: { flexGrow: 1 },
  small: { minHeight: 44, paddingHorizontal: space.gutter },
});
