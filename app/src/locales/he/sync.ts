import type { sync as english } from '../en/sync';
import { type Hebrew } from '../translation';

export const sync: Hebrew<typeof english> = {};
