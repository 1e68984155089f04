import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useReadingOrder } from '@/hooks/use-reading-order';
import { Hairline, SectionTitle } from '../core/card';
import { ListCell } from './list-cell';

/** The list is handed this many more rows each time its end comes near, however many there are. */
const WINDOW = 60;
/** A screenful at once. By default it comes two rows at a time, each with a layout of its own. */
const FIRST_DRAW = { initialDrawBatchSize: 12 };
/** Marks a cell for `useReadingOrder`. */
const CELL = { dataSet: { cell: true } };

export interface ListSection<Item> {
  key: string;
  items: readonly Item[];
  /** Worked out only for sections that are reached. */
  heading?(): { title: string; aside?: ReactNode };
}

type Cell<Item> =
  | { key: string; section: ListSection<Item> }
  | { key: string; item: Item; first: boolean; last: boolean };

function cellsOf<Item>(
  sections: readonly ListSection<Item>[],
  keyOf: (item: Item) => string,
  most: number,
): Cell<Item>[] {
  const cells: Cell<Item>[] = [];
  for (const section of sections) {
    const { items } = section;
    if (cells.length >= most) break;
    if (items.length > 0 && section.heading) cells.push({ key: section.key, section });
    items.slice(0, most - cells.length).forEach((item, index) => {
      const key = `${section.key}/${keyOf(item)}`;
      cells.push({ key, item, first: index === 0, last: index === items.length - 1 });
    });
  }
  return cells;
}

interface Props<Item> {
  /** What the rows were chosen by. When it changes, the list starts from the top. */
  query?: unknown;
  sections: readonly ListSection<Item>[];
  keyOf(item: Item): string;
  renderRow(item: Item): ReactElement;
  header?: ReactElement;
  empty?: ReactElement;
  footer?: ReactElement;
}

/** Virtualised rows, drawn as one card a section. */
export function GroupedList<Item>({
  query,
  sections,
  keyOf,
  renderRow,
  header,
  empty,
  footer,
}: Props<Item>): ReactElement {
  const backgroundColor = usePalette().card;
  const list = useRef<FlashListRef<Cell<Item>>>(null);
  const [reach, setReach] = useState({ query, most: WINDOW });
  const most = reach.query === query ? reach.most : WINDOW;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);
  const keepInOrder = useReadingOrder(list);
  const cells = cellsOf(sections, keyOf, most);
  return (
    <FlashList
      ref={list}
      data={cells}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => ('section' in cell ? 'heading' : 'row')}
      renderItem={({ item: cell }) =>
        'section' in cell ? (
          <View {...CELL} style={styles.heading}>
            {cell.section.heading && <SectionTitle {...cell.section.heading()} />}
          </View>
        ) : (
          <View
            {...CELL}
            style={[{ backgroundColor }, cell.first && styles.first, cell.last && styles.last]}
          >
            {!cell.first && <Hairline />}
            {renderRow(cell.item)}
          </View>
        )
      }
      onCommitLayoutEffect={keepInOrder}
      onEndReached={() => cells.length >= most && setReach({ query, most: most + WINDOW })}
      CellRendererComponent={ListCell}
      overrideProps={FIRST_DRAW}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // On the web any scrolling counts as a drag, and would take the focus from a field.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: 96 },
  header: { paddingBottom: space.m },
  heading: { paddingTop: space.xs, paddingBottom: space.s },
  first: {
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
    paddingTop: space.xs,
  },
  last: {
    borderBottomStartRadius: radius.card,
    borderBottomEndRadius: radius.card,
    paddingBottom: space.xs,
    marginBottom: space.gutter,
  },
});
