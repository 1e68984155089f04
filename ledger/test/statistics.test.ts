import fc from 'fast-check';
import { shiftDay } from '../src/dates';
import { totalsOver } from '../src/days';
import { readLedgerFile } from '../src/file-reader';
import { ledgerOf } from '../src/ledger';
import { overviewOf } from '../src/overview';
import { givingByPerson, monthlyTotals, spanAround, yearShare } from '../src/statistics';
import { balancesOf } from '../src/wallet';
import cases from './fixtures/ledgers.json';

const TODAY = '2027-06-15';
const YEAR = spanAround(TODAY, 'year');
const sum = (items, of) => items.reduce((total, item) => total + of(item), 0);

let ids = 0;
const record = (kind, fields) => ({
  kind,
  id: `r${ids++}`,
  updatedAt: 1,
  deleted: false,
  ...fields,
});
const entry = (type, amountMinor, date, more = {}) =>
  record('transaction', {
    type,
    amountMinor,
    date,
    method: 'virtual',
    countsForTithe: true,
    ...more,
  });
const gift = (personId, amountMinor, date = TODAY, method = 'cash') =>
  record('payment', { personId, amountMinor, date, method });
const ledgerWith = (records, start = '2027-01-01') =>
  ledgerOf([
    record('settings', { id: 'settings', currency: 'EUR' }),
    record('period', { id: 'first', start, percentage: 10, carry: 'all', openingMinor: 0 }),
    ...[...'abcdefghij'].map((id) => record('person', { id, name: id.toUpperCase() })),
    ...records,
  ]);

test.each(cases)('the wallet of "$name"', async ({ ledger, today, expect: right }) => {
  const records = await readLedgerFile(Buffer.from(JSON.stringify(ledger)), today);
  expect(balancesOf(ledgerOf(records)).total).toBe(right.wallet);
});

test('on any ledger, the wallet, the bars, the pie and the share agree with the entries and Home', () => {
  const drawn = fc.record({
    type: fc.constantFrom('income', 'expense', 'gift'),
    amount: fc.oneof(fc.integer({ min: 1, max: 5000 }), fc.constant(99_999_999_99)),
    daysAgo: fc.integer({ min: 0, max: 700 }),
    method: fc.constantFrom('cash', 'virtual'),
    counts: fc.boolean(),
    person: fc.constantFrom(...'abcdefghijxy'),
  });
  const starts = fc.constantFrom('2027-01-01', '2027-03-10');
  fc.assert(
    fc.property(fc.array(drawn, { maxLength: 80, size: 'max' }), starts, (all, from) => {
      const dated = all.map((one) => ({ ...one, date: shiftDay(TODAY, -one.daysAgo, 'day') }));
      const ledger = ledgerWith(
        dated.map(({ type, amount, date, method, counts, person }) =>
          type === 'gift'
            ? gift(person, amount, date, method)
            : entry(type, amount, date, { method, countsForTithe: counts }),
        ),
        from,
      );
      const balance = (method) =>
        sum(dated, (one) =>
          one.method !== method ? 0 : one.type === 'income' ? one.amount : -one.amount,
        );
      expect(balancesOf(ledger)).toMatchObject({
        cash: balance('cash'),
        virtual: balance('virtual'),
        total: balance('cash') + balance('virtual'),
      });

      const { base, given } = overviewOf(ledger, TODAY).figures;
      const span = { from, to: TODAY };
      const months = monthlyTotals(ledger, span);
      for (const { month, income } of months) {
        const own = dated.filter(({ date }) => date >= from && date.startsWith(month));
        expect(income).toBe(sum(own, (one) => (one.type === 'income' ? one.amount : 0)));
      }
      expect(sum(months, (month) => month.given)).toBe(given);
      expect(sum(months, (month) => month.tithable - month.deductible)).toBe(base);
      expect(sum(months, (month) => month.expenses)).toBe(totalsOver(ledger.days, span).expenses);
      expect(sum(givingByPerson(ledger, span), (slice) => slice.givenMinor)).toBe(given);
      expect(givingByPerson(ledger, span).length).toBeLessThanOrEqual(8);
      expect(yearShare(ledger, TODAY)).toMatchObject({ from, base, given });
    }),
    { seed: 6, numRuns: 150 },
  );
});

test('a month or a year runs from its first day to its last', () => {
  expect(spanAround('2028-02-10', 'month')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(YEAR).toEqual({ from: '2027-01-01', to: '2027-12-31' });
});

test('a year has all its months, a long span only those between its entries, an empty one none', () => {
  const ledger = ledgerWith([entry('income', 1, '2026-11-30'), entry('income', 2, '2027-02-01')]);
  expect(monthlyTotals(ledger, YEAR)).toHaveLength(12);
  const long = monthlyTotals(ledger, { from: '1900-01-01', to: '9999-12-31' });
  expect(long.map(({ month, income }) => `${month}=${income}`).join()).toBe(
    '2026-11=1,2026-12=0,2027-01=0,2027-02=2',
  );
  expect(monthlyTotals(ledger, spanAround(TODAY, 'month'))).toEqual([]);
});

test('small slices are grouped, but never one alone, and removed people share a slice', () => {
  const large = [gift('a', 600), gift('x', 200), gift('y', 170)];
  expect(givingByPerson(ledgerWith([...large, gift('b', 20), gift('c', 10)]), YEAR)).toEqual([
    { name: 'A', recipients: 1, givenMinor: 600, percent: 60 },
    { name: undefined, recipients: 1, givenMinor: 370, percent: 37 },
    { recipients: 2, givenMinor: 30, percent: 3 },
  ]);
  expect(givingByPerson(ledgerWith([...large, gift('b', 20)]), YEAR)[2].name).toBe('B');
});

test('the share is of the tithe base up to today, and there is none without a base', () => {
  const year = [
    entry('income', 1200_00, '2027-01-01'),
    entry('expense', 200_00, TODAY),
    entry('income', 999_00, TODAY, { countsForTithe: false }),
    entry('income', 999_00, '2026-12-31'),
    entry('income', 999_00, '2027-06-16'),
    gift('a', 75_00),
  ];
  expect(yearShare(ledgerWith(year, '2025-01-01'), TODAY)).toMatchObject({
    percent: 7.5,
    chosen: 10,
    progress: 0.75,
  });
  for (const base of [[], [entry('expense', 5, TODAY)]]) {
    expect(yearShare(ledgerWith([...base, gift('a', 1)]), TODAY).percent).toBeUndefined();
  }
});
