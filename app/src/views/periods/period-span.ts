import { shiftDay } from '@tithe/ledger/dates';
import { type PeriodFigures } from '@tithe/ledger/periods';
import { i18n } from '@/helpers/i18n';
import { type Format } from '@/hooks/use-format';

export function periodSpan({ period, nextStart }: PeriodFigures, format: Format): string {
  const day = format.day(period.start);
  if (nextStart === undefined) return i18n.t('period.since', { day });
  // A line may break between the two days, and not inside one.
  const ends = [day, format.day(shiftDay(nextStart, -1, 'day'))];
  return ends.map((end) => end.replaceAll(' ', '\u00a0')).join(' – ');
}
