import { useNavigation } from '@react-navigation/native';
import { Children, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, width } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useWide } from '@/hooks/use-wide';
import { RoundButton } from '../ui/round-button';
import { fontOf, Text } from './text';

/** Room under the content for a floating button. */
const FLOATING_ROOM = 96;
const NARROW = 360;

export interface PageProps {
  title: string;
  /** A screen over the tabs has a way out: `back` before its title, or `close` after it. */
  exit?: 'back' | 'close';
  /** Round buttons at the end of the title. */
  actions?: ReactNode;
  /** Stays under the title while the content scrolls. */
  sticky?: ReactNode;
  floating?: ReactNode;
  /** Pinned to the bottom. */
  footer?: ReactNode;
  /** The content is a list that scrolls by itself. */
  list?: boolean;
  /** Wide enough for `Columns`. */
  columns?: boolean;
  children: ReactNode;
}

function ExitButton({ exit }: { exit: 'back' | 'close' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leave = (): void => {
    if (navigation.canGoBack()) return navigation.goBack();
    // Opened by its address, the page has nothing under it.
    const name = navigation.getState()?.routeNames[0] ?? 'Tabs';
    navigation.reset({ index: 0, routes: [{ name: name as never }] });
  };
  const icon = exit === 'back' ? 'chevron-back' : 'close';
  return <RoundButton icon={icon} label={t(`common.${exit}`)} onPress={leave} testID={exit} />;
}

/** A screen: a large title over content that scrolls, clear of the system's bars. */
export function Page(props: PageProps): ReactElement {
  const { title, exit, actions, sticky, floating, footer, list, columns, children } = props;
  const insets = useSafeAreaInsets();
  const narrow = useWindowDimensions().width < NARROW;
  const backgroundColor = usePalette().page;
  const column = [styles.column, { maxWidth: columns ? width.columns : width.column }];
  const paddingBottom = floating ? FLOATING_ROOM : space.xl + (exit && !footer ? insets.bottom : 0);
  const sides = Math.max(insets.left, insets.right);
  const variant = exit ? 'heading' : 'title';
  return (
    <View
      role="main"
      style={[styles.page, { backgroundColor, paddingTop: insets.top, paddingHorizontal: sides }]}
    >
      <View style={[column, styles.head]}>
        <View style={styles.titleRow}>
          {exit === 'back' && <ExitButton exit={exit} />}
          <Text
            variant={variant}
            heading={1}
            numberOfLines={3}
            maxFontSizeMultiplier={1.3}
            style={[styles.title, narrow && fontOf(variant, exit ? 20 : 28)]}
          >
            {title}
          </Text>
          {actions}
          {exit === 'close' && <ExitButton exit={exit} />}
        </View>
        {sticky}
      </View>
      <View style={styles.page}>
        {list ? (
          <View style={[column, styles.page]}>{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content, { paddingBottom }]}
          >
            {children}
          </ScrollView>
        )}
        {floating && <View style={styles.floating}>{floating}</View>}
      </View>
      {footer}
    </View>
  );
}

/** Its children side by side in a wide window, and stacked in a narrow one. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const wide = useWide();
  return (
    <View style={[styles.stack, wide && styles.sideBySide]}>
      {Children.map(children, (child) => (
        <View style={[styles.stack, wide && styles.half]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  head: {
    paddingHorizontal: space.gutter,
    paddingTop: space.m,
    paddingBottom: space.s,
    gap: space.s,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: space.m, minHeight: 52 },
  title: { flex: 1 },
  content: { paddingHorizontal: space.gutter, paddingTop: space.s, gap: space.group },
  floating: { position: 'absolute', end: space.gutter, bottom: space.gutter },
  stack: { gap: space.group },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  half: { flex: 1, minWidth: 0 },
});
