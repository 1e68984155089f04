import { useWindowDimensions } from 'react-native';
import { height, width } from '@/constants/theme';
import { useTextScale } from './use-text-scale';

export interface Room {
  /** In points. */
  width: number;
  /** How many times its usual size the user wants text. */
  scale: number;
  wide: boolean;
  tight: boolean;
  cramped: boolean;
  short: boolean;
  /** Whether a screen's main button floats over its content. */
  floats: boolean;
}

/** The window, measured in text: at twice the text size it holds what half the window would. */
export function useRoom(): Room {
  const window = useWindowDimensions();
  const scale = Math.max(1, useTextScale());
  const across = window.width / scale;
  const wide = across >= width.wide;
  const tight = across < width.tight;
  const short = window.height / scale < height.short;
  return {
    width: window.width,
    scale,
    wide,
    tight,
    cramped: across < width.cramped,
    short,
    floats: !wide && !tight && !short,
  };
}
