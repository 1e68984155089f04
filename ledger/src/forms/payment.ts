import * as z from 'zod';
import { findPayment, type Ledger } from '../ledger';
import { amountText } from '../money';
import { standingOf } from '../pledges';
import { METHODS, type Draft, type Method, type Payment } from '../records';
import {
  newPersonDrafts,
  optional,
  personChoice,
  typedAmount,
  typedDay,
  type FormContext,
  type PersonChoice,
} from './fields';

export interface PaymentInput {
  amountMinor: string;
  person: PersonChoice;
  /** Empty for a plain gift. */
  pledgeId: string;
  method: Method;
  date: string;
}

export type PaymentValues = Pick<Payment, 'amountMinor' | 'pledgeId' | 'method' | 'date'> & {
  person: PersonChoice;
};

export function paymentSchema(context: FormContext): z.ZodType<PaymentValues, PaymentInput> {
  return z.object({
    amountMinor: typedAmount(context),
    person: personChoice,
    pledgeId: optional(z.string()),
    method: z.enum(METHODS),
    date: typedDay(context.today),
  });
}

/** A new payment on a pledge starts at what is outstanding. */
export function paymentInput(
  ledger: Ledger,
  about: { id?: string; personId?: string; pledgeId?: string },
  { language, today }: FormContext,
): PaymentInput {
  const existing = about.id === undefined ? undefined : findPayment(ledger, about.id);
  const pledgeId = existing ? existing.pledgeId : about.pledgeId;
  const pledge = ledger.pledges.get(pledgeId ?? '');
  const amount = existing?.amountMinor ?? (pledge && standingOf(pledge, ledger).outstandingMinor);
  return {
    amountMinor: amount ? amountText(amount, language) : '',
    person: { id: existing?.personId ?? pledge?.personId ?? about.personId ?? '' },
    pledgeId: pledgeId ?? '',
    method: existing?.method ?? 'virtual',
    date: existing?.date ?? today,
  };
}

export function savePayment(
  ledger: Ledger,
  id: string,
  { person, ...values }: PaymentValues,
): Draft[] {
  return [
    ...newPersonDrafts(ledger, person),
    {
      ...findPayment(ledger, id),
      kind: 'payment',
      id,
      deleted: false,
      personId: person.id,
      ...values,
    },
  ];
}
