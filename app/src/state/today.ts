import { dayOf } from '@tithe/ledger/dates';
import { AppState } from 'react-native';
import { create } from 'zustand';

const CHECK_EVERY_MS = 30_000;

/** The user's own day. It moves at midnight, and on coming back to the app. */
export const useToday = create<string>(() => dayOf(Date.now()));

export function followTheDay(): () => void {
  const check = (): void => useToday.setState(dayOf(Date.now()), true);
  const timer = setInterval(check, CHECK_EVERY_MS);
  const foreground = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}
