import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, shadow, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useRoom } from '@/hooks/use-room';
import { sizeToFit, Text } from '../core/text';

/** What the page's and the card's padding take from the window's width. */
const MARGINS = 2 * (space.gutter + space.group);
/** The least that the card has inside it, as one of two columns. */
const IN_A_COLUMN = 260;

interface Props {
  label: string;
  amount: string;
  amountTestID?: string;
  /** A button at the end of the label. */
  action?: ReactNode;
  children?: ReactNode;
}

/** The brand-green card with one large amount, which shrinks to stay on one line. */
export function HeroCard({ label, amount, amountTestID, action, children }: Props): ReactElement {
  const backgroundColor = usePalette().brand;
  const { width, wide, scale } = useRoom();
  const most = sizeToFit(amount, wide ? IN_A_COLUMN * scale : width - MARGINS);
  return (
    <View style={[styles.card, { backgroundColor }]}>
      <View style={styles.figure}>
        <View style={styles.top}>
          <Text variant="row" tone="onBrandMuted">
            {label}
          </Text>
          {action}
        </View>
        <Text variant="hero" tone="onBrand" most={most} testID={amountTestID}>
          {amount}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.group, gap: space.m, boxShadow: shadow.card },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', zIndex: 1 },
  figure: { gap: 2 },
});
