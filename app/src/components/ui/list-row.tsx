import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, type Tone } from '@/constants/theme';
import { Tap } from '../core/tap';
import { Text } from '../core/text';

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
  const content = (
    <>
      {lead}
      <View style={styles.body}>
        <View style={styles.line}>
          <View style={styles.words}>
            {caption !== undefined && (
              <Text variant="secondary" tone="muted">
                {caption}
              </Text>
            )}
            <Text variant="row" numberOfLines={2}>
              {title}
            </Text>
          </View>
          {amount !== undefined && (
            <Text variant="amount" tone={amountTone}>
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
        <Tap onPress={onPress} style={styles.main} testID={testID}>
          {content}
        </Tap>
      ) : (
        <View style={styles.main} testID={testID}>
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
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.gutter,
    paddingVertical: space.m,
    borderRadius: radius.chip,
  },
  body: { flex: 1, minWidth: 0, gap: 6 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 104, minWidth: 0, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  action: { paddingEnd: space.gutter, paddingVertical: space.s },
});
