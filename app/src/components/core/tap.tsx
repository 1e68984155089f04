import { type ReactElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { size } from '@/constants/theme';
import { vibrate, type Feel } from '@/helpers/haptics';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress(): void;
  /** Needed when the control has no text of its own. */
  label?: string;
  feel?: Feel;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

interface KeyPress {
  key: string;
  preventDefault(): void;
}

/** Whatever can be tapped: it has a role, a thumb's size, and shows that it was pressed. */
export function Tap({
  onPress,
  label,
  feel = 'light',
  role = 'button',
  style,
  ...rest
}: Props): ReactElement {
  // The web gives the space bar to buttons only.
  const keys = role !== 'button' && {
    onKeyDown(event: KeyPress): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => {
        vibrate(feel);
        onPress();
      }}
      style={({ pressed }) => [
        { minHeight: size.target, minWidth: size.target, opacity: pressed ? 0.6 : 1 },
        style,
      ]}
      {...keys}
      {...rest}
    />
  );
}
