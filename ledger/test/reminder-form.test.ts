import { ledgerOf } from '../src/ledger';
import { reminderInput, reminderSchema, saveReminder } from '../src/reminders/form';
import { parseWall, zoneNamed } from '../src/reminders/wall-clock';

const zone = zoneNamed('Asia/Jerusalem');
const clock = { zone, now: zone.instantOf(parseWall('2027-01-06T00:30')) };
const typed = { title: ' Give ', date: '2027-01-06', time: '00:31', repeat: 'none', pledgeId: '' };
const check = (change) => reminderSchema(clock).safeParse({ ...typed, ...change });

test.each([
  [{ title: ' \u200f' }, 'title', 'reminders.titleEmpty'],
  [{ title: 'x'.repeat(61) }, 'title', 'reminders.titleTooLong'],
  [{ time: '00:30' }, 'time', 'reminders.timePassed'],
  [{ date: '2027-01-05' }, 'date', 'reminders.timePassed'],
  [{ date: '2028-01-07' }, 'date', 'dateTooFar'],
  [{ date: '2027-02-29' }, 'date', 'dateInvalid'],
  [{ time: '' }, 'time', 'reminders.timeInvalid'],
])('%j is refused with its reason', (change, field, message) => {
  expect(check(change).error.issues[0]).toMatchObject({ path: [field], message });
});

test.each([{}, { date: '2028-01-06' }, { date: '2020-01-31', repeat: 'monthly' }])(
  '%j is accepted',
  (change) => {
    const { date, repeat } = { ...typed, ...change };
    expect(check(change).data).toEqual({ title: 'Give', fireAt: `${date}T00:31`, repeat });
  },
);

test("a new reminder is for the morning after the user's own day", () => {
  expect(reminderInput({}, clock)).toMatchObject({ date: '2027-01-07', time: '09:00' });
});

test('a reminder that is off stays off through an edit, unless it gets a new time', () => {
  const values = check({}).data;
  const off = { kind: 'reminder', id: 'r', deleted: false, updatedAt: 1, enabled: false };
  const ledger = ledgerOf([{ ...off, ...values, pledgeId: 'p' }]);
  const [renamed] = saveReminder(ledger, 'r', { ...values, title: 'New' });
  expect(renamed).toMatchObject({ enabled: false, title: 'New', pledgeId: undefined });
  expect(saveReminder(ledger, 'r', { ...values, fireAt: '2027-02-01T09:00' })[0].enabled).toBe(
    true,
  );
});
