import type { account as english } from '../en/account';
import { type Russian } from '../translation';

export const account: Russian<typeof english> = {};
