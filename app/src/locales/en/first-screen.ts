import { common } from './common';
import { faults } from './faults';
import { screens } from './screens';

export const firstScreen = { ...common, ...screens, ...faults };
