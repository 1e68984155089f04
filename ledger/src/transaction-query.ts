import { monthOf } from './dates';
import { inRange, signedAmount, type DayRange } from './days';
import { type Ledger } from './ledger';
import { type Method, type Transaction, type TransactionType } from './records';
import { fold, wordsOf } from './search';

export const TRANSACTION_SORTS = ['newest', 'oldest', 'largest', 'smallest'] as const;

export interface TransactionFilters extends DayRange {
  type?: TransactionType;
  method?: Method;
  category?: string;
}

export interface TransactionQuery extends TransactionFilters {
  text: string;
  sort: (typeof TRANSACTION_SORTS)[number];
}

export interface TransactionGroup {
  /** YYYY-MM. Sorted by amount, all the rows are one group with no month. */
  month?: string;
  transactions: Transaction[];
  /** Income less expenses, of these rows. */
  netMinor: number;
}

const foldedNotes = new WeakMap<Transaction, string>();

function foldedNote(transaction: Transaction): string {
  if (!transaction.note) return '';
  let folded = foldedNotes.get(transaction);
  if (folded === undefined) foldedNotes.set(transaction, (folded = fold(transaction.note)));
  return folded;
}

/** Each word may be in the note or in the category's name. */
function textTest(text: string, nameOf: (category: string) => string) {
  const words = wordsOf(text);
  const leftByCategory = new Map<string | undefined, string[]>([[undefined, words]]);
  return (transaction: Transaction): boolean => {
    const { category } = transaction;
    let left = leftByCategory.get(category);
    if (!left) {
      const name = fold(nameOf(category ?? ''));
      leftByCategory.set(category, (left = words.filter((word) => !name.includes(word))));
    }
    for (const word of left) if (!foldedNote(transaction).includes(word)) return false;
    return true;
  };
}

export function queryTransactions(
  { days }: Pick<Ledger, 'days'>,
  query: TransactionQuery,
  nameOf: (category: string) => string,
): TransactionGroup[] {
  const { type, method, category, sort } = query;
  const byAmount = sort === 'largest' || sort === 'smallest';
  const hasText = textTest(query.text, nameOf);
  const groups: TransactionGroup[] = [];
  let group: TransactionGroup | undefined;

  for (const day of days) {
    if (!inRange(day.date, query)) continue;
    const month = byAmount ? undefined : monthOf(day.date);
    for (const entry of day.transactions) {
      if ((type && entry.type !== type) || (method && entry.method !== method)) continue;
      if ((category && entry.category !== category) || !hasText(entry)) continue;
      if (!group || group.month !== month) {
        groups.push((group = { month, transactions: [], netMinor: 0 }));
      }
      group.transactions.push(entry);
      group.netMinor += signedAmount(entry);
    }
  }

  if (byAmount) {
    const sign = sort === 'largest' ? -1 : 1;
    group?.transactions.sort((a, b) => sign * (a.amountMinor - b.amountMinor));
  } else if (sort === 'oldest') {
    for (const { transactions } of groups.reverse()) transactions.reverse();
  }
  return groups;
}
