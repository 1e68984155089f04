import { type ReactElement } from 'react';
import { Platform, Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { type, type Tone, type Variant } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

const web = Platform.OS === 'web';

/** Phones flip left and right with the layout; the web has start and end. */
const ALIGNMENTS = {
  start: web ? 'start' : 'left',
  end: web ? 'end' : 'right',
  center: 'center',
} as Record<'start' | 'end' | 'center', TextStyle['textAlign']>;

/** A bold letter's width, as a share of the font size. */
const LETTER_WIDTH = 0.6;

/** The largest font size at which no word or amount of a text is wider than `room`. */
export function sizeToFit(text: string, room: number): number {
  const letters = Math.max(1, ...text.split(' ').map((word) => word.length));
  return Math.floor(room / (letters * LETTER_WIDTH));
}

/** A font that follows the phone's or the browser's text size, up to `most` points. */
export function fontOf(
  variant: Variant,
  most?: number,
): { font: TextStyle; maxFontSizeMultiplier?: number } {
  const { weight: fontWeight, size: usual } = type[variant];
  if (web) {
    const rem = `${usual / 16}rem`;
    const fontSize = (most ? `min(${rem}, ${most}px)` : rem) as unknown as number;
    return { font: { fontSize, fontWeight } };
  }
  const fontSize = Math.min(usual, most ?? usual);
  return { font: { fontSize, fontWeight }, maxFontSizeMultiplier: most && most / fontSize };
}

interface Props extends TextProps {
  variant?: Variant;
  tone?: Tone;
  align?: keyof typeof ALIGNMENTS;
  /** Makes it a heading of that level. */
  heading?: 1 | 2 | 3;
  /** The largest font size that it has room for. */
  most?: number;
}

export function Text({
  variant = 'body',
  tone = 'text',
  align = 'start',
  heading,
  most,
  style,
  ...rest
}: Props): ReactElement {
  const color = usePalette()[tone];
  const { font, ...scaling } = fontOf(variant, most);
  return (
    <NativeText
      {...scaling}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[
        font,
        { color, textAlign: ALIGNMENTS[align], flexShrink: 1, minWidth: 0, maxWidth: '100%' },
        style,
      ]}
      {...rest}
    />
  );
}
