import { shiftDay } from '@tithe/ledger/dates';
import { type PeriodFigures } from '@tithe/ledger/periods';
import { i18n } from '@/helpers/i18n';
import { type Format } from '@/hooks/use-format';

export function periodSpan({ period, nextStart }: PeriodFigures, format: Format): string {
  const day = format.day(period.start);
  if (nextStart === undefined) return i18n.t('period.since', { day });
  return `${day} – ${format.day(shiftDay(nextStart, -1, 'day'))}`;
}
