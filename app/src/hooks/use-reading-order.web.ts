import debounce from 'lodash.debounce';
import { useEffect, useMemo } from 'react';
import type { ListRef } from './use-reading-order';

const AT_REST_MS = 300;

/** Moves the others round the cell that is in use, which a move would rob of its focus or click. */
function sortCells(list: ListRef): void {
  const scroller = list.current?.getScrollableNode() as HTMLElement | undefined;
  const cells = [...(scroller?.querySelectorAll<HTMLElement>(':has(> [data-cell])') ?? [])];
  const sorted = cells.toSorted((a, b) => a.offsetTop - b.offsetTop);
  if (sorted.every((cell, index) => cell === cells[index])) return;
  const held = ['active', 'focus-within'].map((use) =>
    sorted.findIndex((cell) => cell.matches(`:${use}`)),
  );
  const anchor = held.find((index) => index >= 0) ?? 0;
  sorted[anchor]?.before(...sorted.slice(0, anchor));
  sorted[anchor]?.after(...sorted.slice(anchor + 1));
}

/**
 * A list reuses its cells in any order, while Tab and screen readers follow the page's order.
 * Call the result whenever the cells have been laid out.
 */
export function useReadingOrder(list: ListRef): (() => void) | undefined {
  const sort = useMemo(() => debounce(() => sortCells(list), AT_REST_MS), [list]);
  useEffect(() => {
    const beforeTab = ({ key }: KeyboardEvent): void => void (key === 'Tab' && sort.flush());
    document.addEventListener('keydown', beforeTab, true);
    return () => document.removeEventListener('keydown', beforeTab, true);
  }, [sort]);
  return sort;
}
