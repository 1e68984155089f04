import { zoneNamed, type Clock } from '@tithe/ledger/reminders/wall-clock';

/** The time, in the zone that the device is in at this moment. */
export function readClock(): Clock {
  const name = Intl.DateTimeFormat().resolvedOptions().timeZone;
  return { now: Date.now(), zone: zoneNamed(name) };
}
