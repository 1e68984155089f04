import { compareText } from '../dates';
import { type Pledge, type Reminder } from '../records';
import { type PlanInput, type Subject } from './alerts';

type Pledges = Pick<PlanInput['ledger'], 'pledges' | 'paid'>;

const isOwed = (pledge: Pledge, { paid }: Pledges): boolean =>
  (paid.get(pledge.id) ?? 0) < pledge.amountMinor;

/** Why a reminder's pledge keeps it from firing, if it does. */
export function silenceOf(
  { pledgeId }: Pick<Reminder, 'pledgeId'>,
  ledger: Pledges,
): 'pledgeDeleted' | 'pledgePaid' | undefined {
  if (pledgeId === undefined) return undefined;
  const pledge = ledger.pledges.get(pledgeId);
  if (!pledge) return 'pledgeDeleted';
  return isOwed(pledge, ledger) ? undefined : 'pledgePaid';
}

export function reminderSubjects({ ledger }: PlanInput): Subject[] {
  const subjects: Subject[] = [];
  for (const reminder of ledger.reminders.values()) {
    if (!reminder.enabled || silenceOf(reminder, ledger)) continue;
    const pledge = ledger.pledges.get(reminder.pledgeId ?? '');
    subjects.push({ key: `reminder:${reminder.id}`, reminder, pledges: pledge ? [pledge] : [] });
  }
  return subjects;
}

/** One for each day that has money due, in order of days. */
export function dueSubjects({ ledger, preferences }: PlanInput): Subject[] {
  if (!preferences.dueAlerts) return [];
  const byDay = new Map<string, Pledge[]>();
  for (const pledge of ledger.pledges.values()) {
    if (pledge.dueDate === undefined || !isOwed(pledge, ledger)) continue;
    const pledges = byDay.get(pledge.dueDate);
    if (pledges) pledges.push(pledge);
    else byDay.set(pledge.dueDate, [pledge]);
  }
  return Array.from(byDay, ([day, pledges]) => ({ key: `due:${day}`, day, pledges })).sort((a, b) =>
    compareText(a.day, b.day),
  );
}

export const allSubjects = (input: PlanInput): Subject[] =>
  reminderSubjects(input).concat(dueSubjects(input));
