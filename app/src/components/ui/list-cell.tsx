import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A FlashList's cell. A measurement can arrive after the list has shrunk, and the list throws on
 * one for a row that is gone, so it goes to the row that the cell holds now, if any.
 */
export function ListCell({ onLayout, ...rest }: ViewProps): ReactElement {
  const listener = useRef(onLayout);
  useLayoutEffect(() => {
    listener.current = onLayout;
    return () => void (listener.current = undefined);
  }, [onLayout]);
  return <View {...rest} onLayout={(event) => listener.current?.(event)} />;
}
