import { followUpdates } from '@/helpers/updates';
import { type Feature } from './feature';

export const updates: Feature = { start: followUpdates };
