import { type GestureResponderEvent } from 'react-native';

const WITHIN = { milliseconds: 350, points: 24 };

let last = { at: -Infinity, x: 0, y: 0 };

/** Whether a press is the second half of a double tap. Call it for every press. */
export function isSecondTap(event: GestureResponderEvent | undefined): boolean {
  const { timestamp: at = NaN, pageX: x = NaN, pageY: y = NaN } = event?.nativeEvent ?? {};
  const before = last;
  last = { at, x, y };
  const near = Math.hypot(x - before.x, y - before.y) < WITHIN.points;
  return near && at - before.at < WITHIN.milliseconds;
}
