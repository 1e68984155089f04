import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import { useRoom } from '@/hooks/use-room';

const UNSEEN = Platform.select({ web: { visibility: 'hidden' } as ViewStyle });

/** On the web, a screen behind another takes no keys, and shows only under a wide window's form. */
function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const attributes = { inert: !useIsFocused() };
  const { wide } = useRoom();
  return (
    <View {...attributes} style={[{ flex: 1 }, attributes.inert && !wide && UNSEEN]}>
      {children}
    </View>
  );
}

export function screenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenFrame>{children}</ScreenFrame>;
}
