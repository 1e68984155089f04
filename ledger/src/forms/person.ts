import * as z from 'zod';
import { type Ledger } from '../ledger';
import { removal, type Draft } from '../records';
import { noteField } from '../schemas';
import { optional, typedName } from './fields';

export const personSchema = z.object({ name: typedName, note: optional(noteField) });

export function savePerson(
  ledger: Ledger,
  id: string,
  values: z.output<typeof personSchema>,
): Draft[] {
  return [{ ...ledger.people.get(id), kind: 'person', id, deleted: false, ...values }];
}

/** Their pledges and linked reminders go with them. Money that was given stays given. */
export function deletePerson(ledger: Ledger, id: string): Draft[] {
  const pledges = [...ledger.pledges.values()].filter((pledge) => pledge.personId === id);
  const pledgeIds = new Set<string | undefined>(pledges.map((pledge) => pledge.id));
  const reminders = [...ledger.reminders.values()].filter(({ pledgeId }) =>
    pledgeIds.has(pledgeId),
  );
  return [{ kind: 'person', id } as const, ...pledges, ...reminders].map(removal);
}
