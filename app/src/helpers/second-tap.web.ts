import { type GestureResponderEvent } from 'react-native';

/** The browser counts the clicks or taps that come in a row at one place. */
export function isSecondTap(event: GestureResponderEvent | undefined): boolean {
  return ((event?.nativeEvent as unknown as UIEvent | undefined)?.detail ?? 0) > 1;
}
