import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** On the web, keeps the keyboard out of a screen that is behind another. */
function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const attributes = { inert: !useIsFocused() };
  return (
    <View {...attributes} style={{ flex: 1 }}>
      {children}
    </View>
  );
}

export function screenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenFrame>{children}</ScreenFrame>;
}
