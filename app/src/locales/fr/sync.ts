import type { sync as english } from '../en/sync';
import { type French } from '../translation';

export const sync: French<typeof english> = {};
