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

/** In rem on the web, so that text follows the browser's text size as it does a phone's. */
export function fontOf(variant: Variant, size: number = type[variant].size): TextStyle {
  const fontSize = web ? (`${size / 16}rem` as unknown as number) : size;
  return { fontSize, fontWeight: type[variant].weight };
}

interface Props extends TextProps {
  variant?: Variant;
  tone?: Tone;
  align?: keyof typeof ALIGNMENTS;
  /** Makes it a heading of that level. */
  heading?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  tone = 'text',
  align = 'start',
  heading,
  style,
  ...rest
}: Props): ReactElement {
  const color = usePalette()[tone];
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[
        fontOf(variant),
        { color, textAlign: ALIGNMENTS[align], flexShrink: 1, maxWidth: '100%' },
        style,
      ]}
      {...rest}
    />
  );
}
