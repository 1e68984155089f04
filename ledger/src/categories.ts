import { type Ledger } from './ledger';
import { type TransactionType } from './records';

/** Stored by these keys, and shown and searched by their names in the current language. */
export const BUILT_IN_CATEGORIES = {
  income: ['salary', 'business', 'gift', 'investment', 'benefits', 'other'],
  expense: ['taxes', 'work', 'housing', 'groceries', 'transport', 'health', 'education', 'other'],
} as const;

export type BuiltInCategory = (typeof BUILT_IN_CATEGORIES)[TransactionType][number];

const KEYS = new Set<string>(Object.values(BUILT_IN_CATEGORIES).flat());

export function isBuiltIn(category: string): category is BuiltInCategory {
  return KEYS.has(category);
}

/** The built-in categories, then the user's own, the most recently used first. */
export function categoriesOf({ days }: Ledger, type?: TransactionType): string[] {
  const found = new Set<string>(type ? BUILT_IN_CATEGORIES[type] : KEYS);
  for (const day of days) {
    for (const entry of day.transactions) {
      if (entry.category && (!type || entry.type === type)) found.add(entry.category);
    }
  }
  return [...found];
}
