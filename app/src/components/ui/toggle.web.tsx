import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';

/** Drawn, since the web's own switch takes focus and does not mirror with the language. */
export function Toggle({ on }: { on: boolean }): ReactElement {
  const { accent, muted, card } = usePalette();
  const side = on ? 'flex-end' : 'flex-start';
  return (
    <View
      aria-hidden
      style={[styles.track, { backgroundColor: on ? accent : muted, justifyContent: side }]}
    >
      <View style={[styles.thumb, { backgroundColor: card }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: 15, flexDirection: 'row' },
  thumb: { width: 24, height: 24, borderRadius: 12 },
});
