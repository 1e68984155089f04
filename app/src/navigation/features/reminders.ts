import { type Feature } from './feature';

export const reminders: Feature = {};
