import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDirection } from '@/hooks/use-language';

/** A drawing has no direction of its own, so Hebrew flips it. It must hold no text. */
export function Mirrored({ children }: { children: ReactNode }): ReactElement {
  const scaleX = useDirection() === 'rtl' ? -1 : 1;
  return (
    <View aria-hidden style={{ pointerEvents: 'none', transform: [{ scaleX }] }}>
      {children}
    </View>
  );
}
