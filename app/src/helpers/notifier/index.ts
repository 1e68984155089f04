import { type DeviceNotifier } from './notifier';
import { phoneNotifier } from './phone-notifier';

export const notifier: DeviceNotifier = phoneNotifier();
