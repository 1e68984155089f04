import { currentDay, readClock } from '@/helpers/clock';

afterEach(() => jest.restoreAllMocks());

test('the day follows the device to another zone, even where Date keeps the old one', () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2026, 11, 31, 22, 30));
  const options = jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions');
  options.mockReturnValue({ timeZone: 'America/Montreal' });
  expect(currentDay()).toBe('2026-12-31');
  options.mockReturnValue({ timeZone: 'Asia/Jerusalem' });
  readClock();
  expect(currentDay()).toBe('2027-01-01');
});
