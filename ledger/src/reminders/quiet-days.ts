import { CalendarDate, HebrewCalendar } from '@internationalized/date';
import { DAY, HOUR, startOfDay, type WallTime } from './wall-clock';

export const QUIET_MODES = ['off', 'israel', 'elsewhere'] as const;
export type QuietMode = (typeof QUIET_MODES)[number];

/** From noon on the eve to the midnight that ends the last of a run of quiet days. */
export interface QuietSpan {
  start: WallTime;
  end: WallTime;
}

const ISRAEL = { tishri: [1, 2, 10, 15, 22], nisan: [15, 21], sivan: [6] };
const FESTIVALS = {
  israel: ISRAEL,
  elsewhere: {
    tishri: [...ISRAEL.tishri, 16, 23],
    nisan: [...ISRAEL.nisan, 16, 22],
    sivan: [...ISRAEL.sivan, 7],
  },
};
type Place = keyof typeof FESTIVALS;

const JULIAN_DAY_OF_1970 = 2_440_588;
/** The Hebrew year that a civil year's spring falls in is this much greater. */
const YEARS_AHEAD = 3760;
const SATURDAY = 6;
const hebrew = new HebrewCalendar();

function listFestivals(civilYear: number, place: Place): Set<WallTime> {
  const days = (year: number, month: number, dates: number[]): WallTime[] =>
    dates.map(
      (date) =>
        (hebrew.toJulianDay(new CalendarDate(hebrew, year, month, date)) - JULIAN_DAY_OF_1970) *
        DAY,
    );
  const { tishri, nisan, sivan } = FESTIVALS[place];
  const year = civilYear + YEARS_AHEAD;
  // A leap year's extra month comes before Nisan, so these two count from the year's end.
  const months = hebrew.getMonthsInYear(new CalendarDate(hebrew, year, 1, 1));
  return new Set([
    ...days(year, months - 5, nisan),
    ...days(year, months - 3, sivan),
    ...days(year + 1, 1, tishri),
  ]);
}

const known: Record<Place, Map<number, Set<WallTime>>> = {
  israel: new Map(),
  elsewhere: new Map(),
};

function isQuietDay(day: WallTime, place: Place): boolean {
  const date = new Date(day);
  if (date.getUTCDay() === SATURDAY) return true;
  const year = date.getUTCFullYear();
  let festivals = known[place].get(year);
  if (!festivals) known[place].set(year, (festivals = listFestivals(year, place)));
  return festivals.has(day);
}

export function quietSpanAt(wall: WallTime, mode: QuietMode): QuietSpan | undefined {
  if (mode === 'off') return undefined;
  let first = startOfDay(wall);
  if (!isQuietDay(first, mode)) {
    first = startOfDay(wall + 12 * HOUR);
    if (!isQuietDay(first, mode)) return undefined;
  }
  let end = first + DAY;
  while (isQuietDay(first - DAY, mode)) first -= DAY;
  while (isQuietDay(end, mode)) end += DAY;
  return { start: first - 12 * HOUR, end };
}
