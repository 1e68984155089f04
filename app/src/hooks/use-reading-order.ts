import { type RefObject } from 'react';

export type ListRef = RefObject<{ getScrollableNode(): unknown } | null>;

/** A phone's screen reader goes by what is where on the screen. */
export function useReadingOrder(_list: ListRef): (() => void) | undefined {
  return undefined;
}
