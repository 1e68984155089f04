import { type ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';

/** The picture of a switch. The control around it has the role and takes the tap. */
export function Toggle({ on }: { on: boolean }): ReactElement {
  const { accent, muted, onBrand } = usePalette();
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch value={on} trackColor={{ true: accent, false: muted }} thumbColor={onBrand} />
    </View>
  );
}
