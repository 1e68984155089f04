import type { premium as english } from '../en/premium';
import { type Hebrew } from '../translation';

export const premium: Hebrew<typeof english> = {};
