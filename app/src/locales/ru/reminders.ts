import type { reminders as english } from '../en/reminders';
import { type Russian } from '../translation';

export const reminders: Russian<typeof english> = {};
