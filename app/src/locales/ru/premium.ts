import type { premium as english } from '../en/premium';
import { type Russian } from '../translation';

export const premium: Russian<typeof english> = {};
