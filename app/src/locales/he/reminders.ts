import type { reminders as english } from '../en/reminders';
import { type Hebrew } from '../translation';

export const reminders: Hebrew<typeof english> = {};
