import * as z from 'zod';
import { isLocalTime, shiftDay } from '../dates';
import { typedDay } from '../forms/fields';
import { type Ledger } from '../ledger';
import { REPEATS, type Draft, type Reminder } from '../records';
import { nameField } from '../schemas';
import { type Alert, type PlanInput } from './alerts';
import { nextAlertOf } from './planner';
import { subjectOf } from './subjects';
import { localTimeOf, parseWall, type Clock } from './wall-clock';

const USUAL_TIME = '09:00';
const TITLE_FAULTS: Record<string, string> = {
  nameEmpty: 'reminders.titleEmpty',
  nameTooLong: 'reminders.titleTooLong',
};

const titleField = z
  .string()
  .trim()
  .superRefine((title, issues) => {
    const fault = nameField.safeParse(title).error?.issues[0]?.message;
    if (fault) issues.addIssue({ code: 'custom', message: TITLE_FAULTS[fault] });
  });

export interface ReminderInput {
  title: string;
  date: string;
  time: string;
  repeat: Reminder['repeat'];
  /** Empty for no pledge. */
  pledgeId: string;
}

export type ReminderValues = Pick<Reminder, 'title' | 'fireAt' | 'repeat' | 'pledgeId'>;

const valuesOf = ({ date, time, pledgeId, ...rest }: ReminderInput): ReminderValues => ({
  ...rest,
  fireAt: `${date}T${time}`,
  pledgeId: pledgeId || undefined,
});

/** Build it when the form is checked, not when it opens: what is past depends on the clock. */
export function reminderSchema(clock: Clock): z.ZodType<ReminderValues, ReminderInput> {
  const today = localTimeOf(clock).slice(0, 10);
  return z
    .object({
      title: titleField,
      date: typedDay(today),
      time: z.string().refine((time) => isLocalTime(`${today}T${time}`), 'reminders.timeInvalid'),
      repeat: z.enum(REPEATS),
      pledgeId: z.string(),
    })
    .superRefine((input, issues) => {
      const { fireAt, repeat } = valuesOf(input);
      if (repeat !== 'none' || !isLocalTime(fireAt)) return;
      if (clock.zone.instantOf(parseWall(fireAt)) > clock.now) return;
      const path = [input.date < today ? 'date' : 'time'];
      issues.addIssue({ code: 'custom', path, message: 'reminders.timePassed' });
    })
    .transform(valuesOf);
}

/** What the form opens with. A new reminder is for tomorrow morning. */
export function reminderInput(start: Partial<ReminderValues>, clock: Clock): ReminderInput {
  const tomorrow = shiftDay(localTimeOf(clock).slice(0, 10), 1, 'day');
  const [date = tomorrow, time = USUAL_TIME] = start.fireAt?.split('T') ?? [];
  const { title = '', repeat = 'none', pledgeId = '' } = start;
  return { title, date, time, repeat, pledgeId };
}

/** Giving a new time to a reminder that is off switches it on, as with an alarm clock. */
export function saveReminder(
  { reminders }: Pick<Ledger, 'reminders'>,
  id: string,
  values: ReminderValues,
): [Draft<Reminder>] {
  const old = reminders.get(id);
  const enabled = !old || old.enabled || old.fireAt !== values.fireAt;
  return [{ ...old, kind: 'reminder', id, deleted: false, ...values, enabled }];
}

export function switchReminder(ledger: Ledger, id: string, enabled: boolean): Draft[] {
  const reminder = ledger.reminders.get(id);
  return reminder ? [{ ...reminder, enabled }] : [];
}

export function nextAlertFor(reminder: Reminder, input: PlanInput): Alert | undefined {
  const subject = subjectOf(reminder, input.ledger);
  return subject && nextAlertOf(input, subject);
}

/** When a form's reminder would next fire if it were saved now. */
export function previewAlert(
  id: string,
  typed: ReminderInput,
  input: PlanInput,
): Alert | undefined {
  const values = valuesOf(typed);
  if (!isLocalTime(values.fireAt)) return undefined;
  const [draft] = saveReminder(input.ledger, id, values);
  return nextAlertFor({ createdAt: input.now, ...draft, updatedAt: input.now }, input);
}
