import { account } from './account';
import { firstScreen } from './first-screen';
import { premium } from './premium';
import { reminders } from './reminders';
import { sync } from './sync';

export const he = { ...firstScreen, account, premium, reminders, sync };
