import * as z from 'zod';
import { type Ledger } from '../ledger';
import { amountText } from '../money';
import { orderedPeriods } from '../periods';
import {
  CARRIES,
  FIRST_PERIOD_ID,
  PERCENTAGES,
  removal,
  type Draft,
  type Percentage,
  type Period,
} from '../records';
import { Refusal, type RefusalCode } from '../refusal';
import { dayField } from '../schemas';
import { typedAmountOrZero, type FormContext } from './fields';

function latestOf(ledger: Ledger): Period | undefined {
  return ledger.periods.get(orderedPeriods(ledger).pop()?.id ?? '');
}

/** Why a period cannot start on that day. With no id, the period is a new one. */
function startFault(
  ledger: Ledger,
  id: string | undefined,
  start: string,
  today: string,
): RefusalCode | undefined {
  if (id !== undefined && ledger.periods.get(id)?.start === start) return undefined;
  if (start > today) return 'periodInFuture';
  const others = [...ledger.periods.values()].filter((period) => period.id !== id);
  if (id === FIRST_PERIOD_ID) {
    return others.some((period) => period.start <= start) ? 'periodNotBeforeNext' : undefined;
  }
  return others.some((period) => period.start >= start) ? 'periodNotAfterLast' : undefined;
}

export interface PeriodInput extends Pick<Period, 'start' | 'percentage' | 'carry'> {
  opening: string;
  side: 'owed' | 'ahead';
}

export type PeriodValues = Omit<PeriodInput, 'opening'> & { opening: number };

export function periodSchema(
  ledger: Ledger,
  id: string | undefined,
  context: FormContext,
): z.ZodType<PeriodValues, PeriodInput> {
  return z.object({
    start: dayField.superRefine((start, issues) => {
      const message = startFault(ledger, id, start, context.today);
      if (message) issues.addIssue({ code: 'custom', message });
    }),
    percentage: z.literal(PERCENTAGES),
    carry: z.enum(CARRIES),
    opening: typedAmountOrZero(context),
    side: z.enum(['owed', 'ahead']),
  });
}

export function periodInput(
  ledger: Ledger,
  id: string | undefined,
  context: FormContext,
): PeriodInput {
  const existing = ledger.periods.get(id ?? '');
  const opening = existing?.openingMinor ?? 0;
  return {
    start: existing?.start ?? context.today,
    percentage: (existing ?? latestOf(ledger))?.percentage ?? 10,
    carry: existing?.carry ?? 'all',
    opening: opening === 0 ? '' : amountText(opening, context.language),
    side: opening < 0 ? 'ahead' : 'owed',
  };
}

export function savePeriod(
  ledger: Ledger,
  id: string | undefined,
  { opening, side, ...values }: PeriodValues,
  today: string,
): Draft[] {
  const fault = startFault(ledger, id, values.start, today);
  if (fault) throw new Refusal(fault);
  const first = id === FIRST_PERIOD_ID;
  return [
    {
      ...ledger.periods.get(id ?? ''),
      kind: 'period',
      id: first ? id : values.start,
      deleted: false,
      openingMinor: first ? (side === 'ahead' ? 0 - opening : opening) : 0,
      ...values,
    },
  ];
}

/** For the whole current period, or from a day on, in a new period that carries everything. */
export function changePercentage(ledger: Ledger, percentage: Percentage, from?: string): Draft[] {
  const latest = latestOf(ledger);
  if (!latest) return [];
  if (from === undefined || from <= latest.start) return [{ ...latest, percentage }];
  const values = { start: from, percentage, carry: 'all', opening: 0, side: 'owed' } as const;
  return savePeriod(ledger, undefined, values, from);
}

/** Its entries then belong to the period before. */
export function undoLatestPeriod(ledger: Ledger): Draft[] {
  const latest = latestOf(ledger);
  if (!latest || latest.id === FIRST_PERIOD_ID) throw new Refusal('periodOnlyOne');
  return [removal(latest)];
}
