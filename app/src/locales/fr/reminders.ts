import type { reminders as english } from '../en/reminders';
import { type French } from '../translation';

export const reminders: French<typeof english> = {};
