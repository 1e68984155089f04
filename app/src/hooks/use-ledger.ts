import { EMPTY_LEDGER, type Ledger } from '@tithe/ledger/ledger';
import { useLedgerState } from '@/state/ledger';

/** For every screen but Home: none of them is drawn before the records are loaded. */
export function useLedger(): Ledger {
  return useLedgerState((state) => state.ledger ?? EMPTY_LEDGER);
}

/** Whether a day is before the first period, so that its entries are kept and not counted. */
export function useUncounted(day: string): boolean {
  return useLedgerState(({ overview }) => day !== '' && day < (overview?.firstStart ?? ''));
}
