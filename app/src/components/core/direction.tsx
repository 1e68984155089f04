import { type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useDirection } from '@/hooks/use-language';

/** Lays its content out in the language's direction. The root and each modal need one. */
export function Directed({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[{ flex: 1, direction: useDirection() }, style]} {...rest} />;
}
