import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, shadow, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Text } from './text';

/** A rounded surface. `padded` is for free content; rows bring their own padding. */
export function Card({ padded, style, ...rest }: ViewProps & { padded?: boolean }): ReactElement {
  const backgroundColor = usePalette().card;
  return (
    <View style={[styles.card, padded && styles.padded, { backgroundColor }, style]} {...rest} />
  );
}

export function Hairline(): ReactElement {
  return <View style={[styles.hairline, { backgroundColor: usePalette().border }]} />;
}

/** Its children with a hairline between each two. */
export function Divided({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Hairline />}
          {child}
        </Fragment>
      ))}
    </>
  );
}

/** A section's title, with a figure or a link at its end. */
export function SectionTitle({ title, aside }: { title: string; aside?: ReactNode }): ReactElement {
  return (
    <View style={styles.title}>
      <Text variant="section" heading={2}>
        {title}
      </Text>
      {aside}
    </View>
  );
}

/** A muted remark under a card. */
export function Footnote({
  children,
  testID,
}: {
  children: string;
  testID?: string;
}): ReactElement {
  return (
    <Text variant="secondary" tone="muted" style={styles.inset} testID={testID}>
      {children}
    </Text>
  );
}

interface GroupProps {
  caption?: string;
  footnote?: string;
  children: ReactNode;
}

/** One card of divided rows. */
export function Group({ caption, footnote, children }: GroupProps): ReactElement {
  return (
    <View style={styles.group}>
      {caption !== undefined && (
        <Text variant="caption" tone="muted" heading={2} style={[styles.inset, styles.caption]}>
          {caption}
        </Text>
      )}
      <Card style={styles.rows}>
        <Divided>{children}</Divided>
      </Card>
      {footnote !== undefined && <Footnote>{footnote}</Footnote>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, boxShadow: shadow.card },
  padded: { padding: space.group, gap: space.m },
  hairline: { height: 1, marginHorizontal: space.gutter },
  group: { gap: space.s },
  rows: { paddingVertical: space.xs },
  inset: { paddingHorizontal: space.gutter },
  caption: { textTransform: 'uppercase', letterSpacing: 0.4 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.m,
    paddingHorizontal: space.s,
  },
});
