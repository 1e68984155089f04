import { deviceStorage } from '../storage/device-storage';
import { WebNotifier } from './web-notifier';

export const notifier = new WebNotifier(deviceStorage);
