import { useEffect, useEffectEvent } from 'react';
import { createStore } from 'zustand';

/** The way to close each open sheet, the topmost last. */
export const openSheets = createStore<(() => void)[]>(() => []);

export function useOpenSheet(onClose: () => void): void {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const drop = (): void =>
      openSheets.setState((all) => all.filter((each) => each !== entry), true);
    const entry = (): void => {
      drop();
      close();
    };
    openSheets.setState((all) => [...all, entry], true);
    return drop;
  }, []);
}
