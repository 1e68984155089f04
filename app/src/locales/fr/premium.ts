import type { premium as english } from '../en/premium';
import { type French } from '../translation';

export const premium: French<typeof english> = {};
