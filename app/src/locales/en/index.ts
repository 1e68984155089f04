import { account } from './account';
import { common } from './common';
import { faults } from './faults';
import { premium } from './premium';
import { reminders } from './reminders';
import { screens } from './screens';
import { sync } from './sync';

export const en = { ...common, ...screens, ...faults, account, premium, reminders, sync };
