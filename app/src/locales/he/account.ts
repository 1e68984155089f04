import type { account as english } from '../en/account';
import { type Hebrew } from '../translation';

export const account: Hebrew<typeof english> = {};
