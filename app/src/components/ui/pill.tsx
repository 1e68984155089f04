import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, wash, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Text } from '../core/text';

/** A status: its word in colour, on a wash of that colour. */
export function Pill({
  text,
  tone,
  testID,
}: {
  text: string;
  tone: Tone;
  testID?: string;
}): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: wash(usePalette()[tone]) }]} testID={testID}>
      <Text variant="caption" tone={tone}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: radius.pill,
    paddingHorizontal: space.s,
    paddingVertical: 3,
    maxWidth: '100%',
  },
});
