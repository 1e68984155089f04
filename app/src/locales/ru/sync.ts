import type { sync as english } from '../en/sync';
import { type Russian } from '../translation';

export const sync: Russian<typeof english> = {};
