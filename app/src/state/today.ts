import { dayOf } from '@tithe/ledger/dates';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CHECK_EVERY_MS = 30_000;
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const today = (): string => dayOf(Date.now());

/** The user's own day, read from the clock at each render. */
export function useToday(): string {
  return useSyncExternalStore(subscribe, today);
}

/** Redraws what shows the day at midnight, and on coming back to the app. */
export function followTheDay(): () => void {
  const check = (): void => listeners.forEach((listener) => listener());
  const timer = setInterval(check, CHECK_EVERY_MS);
  const foreground = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}
