import Ionicons from '@expo/vector-icons/Ionicons';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { size as sizes, type IconName, type Tone } from '@/constants/theme';
import { useDirection } from '@/hooks/use-language';
import { usePalette } from '@/hooks/use-palette';
import { Text } from './text';

const POINTS_SIDEWAYS = /-(back|forward|undo)|^log-/;

/** Decoration: the control around it carries the label. Arrows flip in Hebrew. */
export function Icon({
  name,
  tone = 'accent',
  size = 22,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const color = usePalette()[tone];
  const flipped = useDirection() === 'rtl' && POINTS_SIDEWAYS.test(name);
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, transform: [{ scaleX: flipped ? -1 : 1 }] }}
    >
      <Ionicons name={name} size={size} color={color} style={{ lineHeight: size }} />
    </View>
  );
}

interface DiscProps {
  colour: string;
  icon?: IconName;
  /** Shown when there is no icon. */
  letter?: string;
  size?: number;
}

export function Disc({ colour, icon, letter, size = sizes.disc }: DiscProps): ReactElement {
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: colour,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {icon ? (
        <Icon name={icon} tone="onBrand" size={Math.round(size * 0.46)} />
      ) : (
        <Text variant="section" tone="onBrand" most={size / 2}>
          {letter}
        </Text>
      )}
    </View>
  );
}
