import { BlurView } from 'expo-blur';
import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { shadow, size, type IconName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useRoom } from '@/hooks/use-room';
import { Icon } from '../core/icon';
import { Tap } from '../core/tap';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  /** The screen's main button. */
  main?: boolean;
  testID?: string;
}

const MAIN_SIZE = 60;

export function RoundButton({ icon, main, ...rest }: Props): ReactElement {
  const palette = usePalette();
  const floats = useRoom().floats && main;
  const across = floats ? MAIN_SIZE : size.round;
  const circle = { width: across, height: across, borderRadius: across / 2 };
  const look = {
    backgroundColor: main ? palette.accent : palette.card,
    boxShadow: floats ? shadow.raised : shadow.card,
  };
  return (
    <Tap style={[styles.centred, circle, look]} {...rest}>
      {!main && <BlurView intensity={12} style={[StyleSheet.absoluteFill, circle, styles.glass]} />}
      <Icon name={icon} tone={main ? 'onChosen' : 'text'} size={main ? 30 : 24} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  glass: { overflow: 'hidden' },
});
