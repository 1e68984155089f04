import { type Alert, type PlanInput, type Subject } from './alerts';
import { occurrences } from './occurrences';
import { quietSpanAt, type QuietSpan } from './quiet-days';
import { DAY, HOUR, MINUTE, parseWall, printWall, startOfDay, type WallTime } from './wall-clock';

/** When due alerts fire, and where a quiet span moves an alert to. */
const MORNING = 9 * HOUR;
/** No quiet span, with a journey on top, moves an alert further than this. */
export const FURTHEST_MOVE = 6 * DAY;
const SNOOZED = '+';

/** One time that a subject asks for, before quiet spans and the journal have their say. */
export interface Firing {
  id: string;
  subject: Subject;
  wall: WallTime;
  snoozed: boolean;
}

function firing(subject: Subject, wall: WallTime, snoozed = false): Firing {
  return {
    id: `${subject.key}@${printWall(wall)}${snoozed ? SNOOZED : ''}`,
    subject,
    wall,
    snoozed,
  };
}

export const firstTimeOf = ({ reminder, day }: Subject): WallTime =>
  reminder ? parseWall(reminder.fireAt) : parseWall(`${day}T00:00`) + MORNING;

export const isDaily = (subject: Subject): boolean => subject.reminder?.repeat === 'daily';

/** A subject's own firings from a given time on, in order. */
export function* firingsOf(subject: Subject, from: WallTime): Generator<Firing, void> {
  if (subject.reminder) {
    for (const wall of occurrences(subject.reminder, from)) yield firing(subject, wall);
  } else {
    const wall = firstTimeOf(subject);
    if (wall >= from) yield firing(subject, wall);
  }
}

export function snoozeOf(subject: Subject, { journal }: PlanInput): Firing | undefined {
  const until = journal.snoozes[subject.key];
  return until === undefined ? undefined : firing(subject, parseWall(until), true);
}

const eveOf = (span: QuietSpan): WallTime => startOfDay(span.start) + MORNING;
const morningAfter = (span: QuietSpan): WallTime => span.end + MORNING;

/** When the subject's oldest record was made, or last changed. */
function stampOf({ reminder, pledges }: Subject, stamp: 'createdAt' | 'updatedAt'): number {
  const records = reminder ? [reminder] : pledges;
  return records.reduce((oldest, record) => Math.min(oldest, record[stamp] ?? 0), Infinity);
}

/** Decides when each firing is, or was, shown. */
export class Timing {
  /** The times first asked for by each subject's delivered firings. */
  private readonly delivered = new Map<string, WallTime[]>();

  constructor(private readonly input: PlanInput) {
    for (const [id, at] of Object.entries(input.journal.scheduled)) {
      if (at > input.now || id.endsWith(SNOOZED)) continue;
      const [key = '', localTime = ''] = id.split('@');
      this.delivered.set(key, [...(this.delivered.get(key) ?? []), parseWall(localTime)]);
    }
  }

  /** The instant at which a firing is still to be shown. */
  ahead(firing: Firing): number | undefined {
    const { now, zone, journal } = this.input;
    const scheduled = journal.scheduled[firing.id];
    if (scheduled !== undefined && scheduled <= now) return undefined;

    const span = this.spanAt(firing.wall);
    if (span && this.skips(firing, span)) return undefined;
    const at = zone.instantOf(span ? eveOf(span) : firing.wall);
    if (at > now) return at;

    if (span) {
      const later = zone.instantOf(morningAfter(span));
      const asked = zone.instantOf(firing.wall);
      const predatesRecord = asked <= now && asked < stampOf(firing.subject, 'createdAt');
      if (later > now && !predatesRecord) return later;
    }
    return scheduled === undefined ? undefined : this.catchUp(firing, scheduled);
  }

  /** The instant at which a firing fell due, whether or not the system showed it. */
  behind(firing: Firing): number | undefined {
    const { now, zone, journal } = this.input;
    const scheduled = journal.scheduled[firing.id];
    if (scheduled !== undefined) return scheduled <= now ? scheduled : undefined;

    const span = this.spanAt(firing.wall);
    if (span && this.skips(firing, span)) return undefined;
    const at = zone.instantOf(span ? morningAfter(span) : firing.wall);
    return at <= now && at > stampOf(firing.subject, 'updatedAt') ? at : undefined;
  }

  alert({ id, subject, wall }: Firing, at: number): Alert {
    const localTime = printWall(this.input.zone.wallAt(at));
    return { id, subject, at, localTime, moved: this.spanAt(wall) !== undefined, last: false };
  }

  private spanAt(wall: WallTime): QuietSpan | undefined {
    return quietSpanAt(wall, this.input.preferences.quiet);
  }

  /** A span gives a subject one alert, even if its time was edited after that alert came. */
  private skips({ subject, snoozed }: Firing, { start, end }: QuietSpan): boolean {
    if (isDaily(subject)) return true;
    const delivered = snoozed ? undefined : this.delivered.get(subject.key);
    return delivered?.some((wall) => wall >= start && wall < end) ?? false;
  }

  /** A journey east has put a waiting alert's time in the past: it comes as soon as it may. */
  private catchUp({ subject }: Firing, scheduled: number): number | undefined {
    const { now, zone } = this.input;
    const soon = Math.min(scheduled, (Math.floor(now / MINUTE) + 1) * MINUTE);
    const span = this.spanAt(zone.wallAt(soon));
    if (!span) return soon;
    return isDaily(subject) ? undefined : zone.instantOf(morningAfter(span));
  }
}
