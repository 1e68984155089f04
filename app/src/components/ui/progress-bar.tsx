import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';

interface Props {
  /** From 0 to 1. */
  value: number;
  label: string;
  onBrand?: boolean;
}

export function ProgressBar({ value, label, onBrand }: Props): ReactElement {
  const palette = usePalette();
  const [track, fill] = onBrand
    ? [palette.onBrandWash, palette.progress]
    : [palette.chip, palette.accent];
  const percent = Math.round(value * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height: onBrand ? 10 : 6, backgroundColor: track }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: fill }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: 5, overflow: 'hidden', alignSelf: 'stretch' },
});
