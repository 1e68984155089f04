import { useId, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { size } from '@/constants/theme';
import { vibrate, type Feel } from '@/helpers/haptics';
import { isSecondTap } from '@/helpers/second-tap';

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

let lastPressed: string | undefined;

/** A double tap's second half may fall on a control that its first half brought up, unread. */
function isMeant(control: string, event: GestureResponderEvent): boolean {
  if (isSecondTap(event) && control !== lastPressed) return false;
  lastPressed = control;
  return true;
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
  const id = useId();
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
      onPress={(event) => {
        if (!isMeant(id, event)) return;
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
