import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, type Tone } from '@/constants/theme';
import { useRoom } from '@/hooks/use-room';
import { Tap } from '../core/tap';
import { Text } from '../core/text';

/** The least room, at the usual text size, before what follows drops to its own line. */
const LEAST = { title: 88, main: 180 };

interface Props {
  /** A `Disc`. */
  lead?: ReactNode;
  /** Small, over the title. */
  caption?: string;
  title: string;
  amount?: string;
  amountTone?: Tone;
  /** Pills and the like, under the title. */
  details?: ReactNode;
  /** A control of its own, beside the part that `onPress` covers. */
  action?: ReactNode;
  onPress?(): void;
  testID?: string;
}

/** A row of a list. The amount drops to its own line before anything is cut off. */
export function ListRow(props: Props): ReactElement {
  const { lead, caption, title, amount, amountTone, details, action, onPress, testID } = props;
  const { scale, cramped } = useRoom();
  const main = [styles.main, { flexBasis: LEAST.main * scale }];
  const content = (
    <>
      {!cramped && lead}
      <View style={styles.body}>
        {caption !== undefined && (
          <Text variant="secondary" tone="muted">
            {caption}
          </Text>
        )}
        <View style={styles.line}>
          <Text
            variant="row"
            numberOfLines={cramped ? 4 : 2}
            style={[styles.title, { flexBasis: LEAST.title * scale }]}
          >
            {title}
          </Text>
          {amount !== undefined && (
            <Text variant="amount" tone={amountTone} style={styles.amount}>
              {amount}
            </Text>
          )}
        </View>
        {details ? <View style={styles.details}>{details}</View> : null}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Tap onPress={onPress} style={main} testID={testID}>
          {content}
        </Tap>
      ) : (
        <View style={main} testID={testID}>
          {content}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.gutter,
    paddingVertical: space.m,
    borderRadius: radius.chip,
  },
  body: { flex: 1, minWidth: 0, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  title: { flexGrow: 1 },
  amount: { marginStart: 'auto' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    marginTop: space.xs,
  },
  action: { paddingEnd: space.gutter, paddingVertical: space.s },
});
