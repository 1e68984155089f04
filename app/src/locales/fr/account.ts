import type { account as english } from '../en/account';
import { type French } from '../translation';

export const account: French<typeof english> = {};
