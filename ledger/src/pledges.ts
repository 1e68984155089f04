import { compareText } from './dates';
import { type Ledger } from './ledger';
import { type Label, type Pledge } from './records';

/** A pledge with what its payments make of it. */
export interface PledgeStanding {
  pledge: Pledge;
  paidMinor: number;
  outstandingMinor: number;
  label: Label;
}

export function labelFor(amountMinor: number, paidMinor: number, deferred: boolean): Label {
  if (paidMinor > amountMinor) return 'paid_extra';
  if (paidMinor === amountMinor) return 'paid';
  return deferred ? 'time_debt' : 'unpaid';
}

export function standingOf(pledge: Pledge, { paid }: Pick<Ledger, 'paid'>): PledgeStanding {
  const paidMinor = paid.get(pledge.id) ?? 0;
  return {
    pledge,
    paidMinor,
    outstandingMinor: Math.max(0, pledge.amountMinor - paidMinor),
    label: labelFor(pledge.amountMinor, paidMinor, pledge.deferred),
  };
}

export function standingsOf(ledger: Pick<Ledger, 'pledges' | 'paid'>): PledgeStanding[] {
  return [...ledger.pledges.values()].map((pledge) => standingOf(pledge, ledger));
}

export const isOpen = (standing: PledgeStanding): boolean => standing.outstandingMinor > 0;

export function isOverdue(standing: PledgeStanding, today: string): boolean {
  return isOpen(standing) && (standing.pledge.dueDate ?? today) < today;
}

export function outstandingOf(standings: readonly PledgeStanding[]): number {
  return standings.reduce((sum, standing) => sum + standing.outstandingMinor, 0);
}

/** Sorts after every day. */
const UNDATED = '~';

/** Open pledges by due date with undated ones last, then settled ones, newest first. */
export function byUrgency(a: PledgeStanding, b: PledgeStanding): number {
  if (isOpen(a) !== isOpen(b)) return isOpen(a) ? -1 : 1;
  const order =
    compareText(a.pledge.dueDate ?? UNDATED, b.pledge.dueDate ?? UNDATED) ||
    (a.pledge.createdAt ?? 0) - (b.pledge.createdAt ?? 0) ||
    compareText(a.pledge.id, b.pledge.id);
  return isOpen(a) ? order : -order;
}
