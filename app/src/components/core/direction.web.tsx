import { useLayoutEffect, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useDirection, useLanguage } from '@/hooks/use-language';

/** Start and end come out right only with `dir` on both the page and the view. */
export function Directed({ style, ...rest }: ViewProps): ReactElement {
  const attributes = { dir: useDirection(), lang: useLanguage() };
  const { dir, lang } = attributes;
  useLayoutEffect(() => void Object.assign(document.documentElement, { dir, lang }), [dir, lang]);
  return <View {...attributes} style={[{ flex: 1 }, style]} {...rest} />;
}
