import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, shadow, space, type } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { fontOf, Text } from '../core/text';

/** What the page's and the card's padding and the action take from the window's width. */
const MARGINS = 120;
const WIDEST = 440;
/** A bold digit's width, as a share of the font size. */
const DIGIT_WIDTH = 0.58;

interface Props {
  label: string;
  amount: string;
  amountTestID?: string;
  /** A button at the end of the amount. */
  action?: ReactNode;
  children?: ReactNode;
}

/** The brand-green card with one large amount, which shrinks to stay on one line. */
export function HeroCard({ label, amount, amountTestID, action, children }: Props): ReactElement {
  const backgroundColor = usePalette().brand;
  const room = Math.min(useWindowDimensions().width, WIDEST) - MARGINS;
  const size = Math.min(type.hero.size, Math.floor(room / (amount.length * DIGIT_WIDTH)));
  return (
    <View style={[styles.card, { backgroundColor }]}>
      <View style={styles.top}>
        <View style={styles.figure}>
          <Text variant="row" tone="onBrandMuted">
            {label}
          </Text>
          <Text
            tone="onBrand"
            style={fontOf('hero', size)}
            adjustsFontSizeToFit
            testID={amountTestID}
          >
            {amount}
          </Text>
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.group, gap: space.m, boxShadow: shadow.card },
  top: { flexDirection: 'row', alignItems: 'center' },
  figure: { flex: 1, gap: 2 },
});
