import { type Feature } from './feature';

export const premium: Feature = {};
