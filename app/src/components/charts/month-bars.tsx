import { type MonthTotals } from '@tithe/ledger/statistics';
import { type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { space, wash } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-palette';
import { useRoom } from '@/hooks/use-room';
import { Text } from '../core/text';
import { FLOWS, type Flows } from './flow-lines';
import { Mirrored } from './mirrored';

const HEIGHT = 160;
/** The least that an amount above zero is drawn, so that a small gift is still seen. */
const STUB = 3;
/** On a phone, more months than this have room for their number only. */
const NAMED_MONTHS = 6;
const LABEL_SIZE = 14;

function Bars({ flows, top, grey }: { flows: Flows; top: number; grey?: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <Mirrored>
      <Svg width="100%" height={HEIGHT}>
        {FLOWS.map(({ name, tone }, index) => {
          const height = flows[name] && Math.max(STUB, (flows[name] / top) * HEIGHT);
          return (
            <Rect
              key={name}
              x={`${11 + index * 27}%`}
              y={HEIGHT - height}
              width="24%"
              height={height}
              rx={3}
              fill={palette[grey ? 'chip' : tone]}
            />
          );
        })}
      </Svg>
    </Mirrored>
  );
}

interface Props {
  months: MonthTotals[];
  chosen: string | undefined;
  onChoose(month: string): void;
}

/** A picture, and a shortcut for a finger. The arrows and figures beside it serve everyone. */
export function MonthBars({ months, chosen, onChoose }: Props): ReactElement {
  const format = useFormat();
  const palette = usePalette();
  const named = useRoom().wide || months.length <= NAMED_MONTHS;
  const top = Math.max(...months.flatMap((month) => FLOWS.map(({ name }) => month[name])));
  const marked = months.length > 1 ? chosen : undefined;
  return (
    <View aria-hidden testID="bars">
      <Text variant="tab" tone="muted">
        {format.money(top)}
      </Text>
      <View style={[styles.row, styles.ruled, { borderColor: palette.border }]}>
        {months.map(({ month, ...flows }) => (
          <Pressable
            key={month}
            tabIndex={-1}
            onPress={() => onChoose(month)}
            style={[styles.column, month === marked && { backgroundColor: wash(palette.muted) }]}
            testID={`bars-${month}`}
          >
            <Bars flows={flows} top={top} />
            <Text variant="tab" align="center" numberOfLines={1} most={LABEL_SIZE}>
              {format.local(month, named ? 'MMM' : 'M')}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

/** A fixed grey shape, for the locked preview. */
export function SampleBars(): ReactElement {
  return (
    <View style={styles.row}>
      {[6, 8, 7, 10, 8, 9].map((income, index) => (
        <View key={index} style={styles.column}>
          <Bars grey flows={{ income, expenses: 4 + (index % 3), given: 2 }} top={10} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  ruled: { borderTopWidth: 1 },
  column: {
    flex: 1,
    minWidth: 0,
    maxWidth: 140,
    gap: space.xs,
    paddingBottom: space.xs,
    borderRadius: space.s,
  },
});
