import { type Feature } from './feature';

export const sync: Feature = {};
