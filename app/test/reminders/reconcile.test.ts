import { Device } from './device';
import { Linking, phone } from './phone-on-node';

const waiting = () => [...phone.waiting.keys()];

describe.each(['ios', 'android'])('on %s', (os) => {
  let device;
  beforeEach(() => {
    device = new Device(os, '2027-01-06T12:00');
  });

  test('a second run changes nothing', async () => {
    device.remind('daily', '2027-01-06T20:00', { repeat: 'daily' });
    device.pledge('a', '2027-01-10');
    await device.open();
    expect(waiting()).toHaveLength(60);
    const before = [phone.changes, device.journalWrites];
    expect(await device.open()).toBe(0);
    expect([phone.changes, device.journalWrites]).toEqual(before);
  });

  test('one rejected alert is reported, spares the rest, and is tried again', async () => {
    for (const id of ['a', 'b', 'c']) device.remind(id, '2027-01-07T10:00');
    phone.rejects = ({ content }) => content.title === 'b';
    expect(await device.open()).toBe(1);
    expect(waiting()).toHaveLength(2);
    expect(Object.keys(device.journal.scheduled)).toEqual(waiting());
    phone.rejects = () => false;
    expect(await device.open()).toBe(0);
    expect((await device.until('2027-01-08T00:00')).sort()).toEqual(['a', 'b', 'c']);
  });

  test('a full disk does not keep alerts from being scheduled', async () => {
    device.remind('a', '2027-01-07T10:00');
    const failures = await device.open({ record: () => Promise.reject(new Error('disk full')) });
    expect(failures).toBeGreaterThan(0);
    expect(await device.until('2027-01-08T00:00')).toEqual(['a']);
  });

  test('an app killed just after scheduling a moved alert does not add a second', async () => {
    device.preferences.quiet = 'israel';
    await device.open();
    device.remind('a', '2027-01-09T10:00');
    await new Promise((killed) => {
      const schedule = (notice) => {
        device.notifier.schedule(notice).then(killed);
        return new Promise(() => {});
      };
      device.open({ notifier: { ...device.notifier, schedule } });
    });
    phone.closeApp();
    await device.until('2027-01-08T10:00');
    await device.open();
    expect(await device.until('2027-01-12T00:00')).toEqual(['a']);
  });

  test('an alert that fires while the list is being read is not scheduled again', async () => {
    device.remind('a', '2027-01-06T12:01');
    await device.open();
    const pending = () => device.until('2027-01-06T12:01').then(device.notifier.pending);
    await device.open({ notifier: { ...device.notifier, pending } });
    expect(await device.until('2027-01-06T13:00')).toEqual(['a']);
  });

  test('alerts come back when the app is opened after a forced stop', async () => {
    device.remind('a', '2027-01-07T10:00');
    await device.open();
    phone.forceStop();
    await device.open();
    expect(await device.until('2027-01-08T00:00')).toEqual(['a']);
  });

  test('without permission nothing waits, and with it everything does', async () => {
    device.remind('a', '2027-01-07T10:00');
    await device.open();
    phone.decision = 'denied';
    await device.open();
    expect(waiting()).toEqual([]);
    phone.decision = 'granted';
    await device.open();
    expect(waiting()).toHaveLength(1);
  });
});

describe('an alert that Android is late with', () => {
  let device;
  beforeEach(async () => {
    device = new Device('android', '2027-01-06T12:00');
    phone.exactAlarms = false;
    device.pledge('a', '2027-01-07');
    await device.open();
    expect(await device.until('2027-01-07T09:20')).toEqual([]);
  });

  test('still comes, once, if the app is opened meanwhile', async () => {
    phone.closeApp();
    await device.open();
    expect(await device.until('2027-01-07T12:00')).toEqual(['Due']);
  });

  test('does not come if the pledge is paid meanwhile', async () => {
    device.pay('a', 100);
    await device.open();
    expect(await device.until('2027-01-07T12:00')).toEqual([]);
  });
});

test('allowing exact alarms on Android makes the waiting alerts exact', async () => {
  const device = new Device('android', '2027-01-06T12:00');
  phone.exactAlarms = false;
  device.pledge('a', '2027-01-07');
  await device.open();
  await device.notifier.openExactAlarmSettings();
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  phone.exactAlarms = true;
  await device.open();
  expect(await device.until('2027-01-07T09:00')).toEqual(['Due']);
});
