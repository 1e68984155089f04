import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

interface Counts {
  all: number;
  /** How many of them the search and filters let through. */
  shown: number;
}

/**
 * An entry that is added from a narrowed list, and does not match, would seem lost. So the list is
 * then made to show everything. Call the result when the form for a new entry opens.
 */
export function useRevealAdded(counts: Counts, showAll: () => void): () => void {
  const before = useRef<Counts>(undefined);
  const focused = useIsFocused();
  const cameBack = useEffectEvent(() => {
    const { all, shown } = before.current ?? counts;
    before.current = undefined;
    if (counts.all > all && counts.shown <= shown) showAll();
  });
  useEffect(() => {
    if (focused) cameBack();
  }, [focused]);
  return () => void (before.current = counts);
}
