import { readFileSync } from 'node:fs';
import path from 'node:path';
import { device } from './doubles/async-storage';
import { disk } from './doubles/file-system';
import { launchApp, wipePhone } from './support/phone-app';

afterEach(wipePhone);

test('income and a deduction give the tithe, which is still there after a restart', async () => {
  const app = await launchApp();
  await app.onboard();
  await app.addIncome('1,000');
  await app.expectText('tithe-due', '€100.00');

  await app.tap('add', 'add-transaction', 'type-expense', 'counts-for-tithe', 'save');
  await app.expectText('form-error', 'Enter an amount');
  await app.type('amount', '200');
  device.storage.failWrites = true;
  await app.tap('save');
  await app.expectText('form-error', 'Not saved');
  device.storage.failWrites = false;
  await app.save();
  await app.tap('tab-settings', 'percentage', 'percentage-20', 'confirm', 'tab-home');
  await app.expectText('tithe-due', '€160.00');

  device.storage.failReads = true;
  const restarted = await launchApp();
  await restarted.find('retry');
  device.storage.failReads = false;
  await restarted.tap('retry');
  await restarted.expectText('tithe-remaining', '€160.00');
});

test('a time debt gets its date from the system picker, and is paid from Home', async () => {
  const app = await launchApp();
  const { Platform } = require('react-native');
  const { DateTimePickerAndroid } = require('@react-native-community/datetimepicker');
  await app.onboard();
  await app.tap('add', 'add-pledge', 'person');
  await app.type('option-search', 'School');
  await app.tap('option-create', 'choose-time_debt');
  await app.type('amount', '50');
  await app.tap('save');
  await app.expectText('form-error', 'needs a due date');

  const picked = new Date(2026, 11, 31, 23, 30);
  if (Platform.OS === 'android') {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(({ onValueChange }) => onValueChange({}, picked));
    await app.tap('due-date');
  } else {
    await app.tap('due-date');
    app.library.fireEvent(await app.find('date-picker'), 'valueChange', {}, picked);
    await app.tap('date-done');
  }
  await app.save();
  await app.expectText('pledge-row', 'Due Dec 31, 2026');
  await app.expectText('pledge-row', 'Time debt');

  await app.tap('pay');
  await app.save();
  await app.expectText('tithe-given', '€50.00');
  await app.tap('tab-people', 'person-row');
  await app.expectText('label-paid', 'Paid');
});

test('a copy is opened, searched and shared, and Hebrew mirrors with no restart', async () => {
  disk.toPick = readFileSync(path.join(__dirname, '../../examples/ledger.json'), 'utf8');
  const app = await launchApp();
  await app.tap('language-ru');
  await app.expectText('continue-without-account', 'Продолжить');
  await app.tap('welcome-open-copy');
  await app.screen.findByText(/6 получателей, 12 обещаний.*2 напоминания/);
  await app.tap('confirm');
  await app.expectText('tithe-due', '154,36');
  expect([...disk.files.keys()]).toEqual([]);

  await app.tap('tab-transactions');
  await app.type('search', 'translation');
  await app.expectText('transaction-row', 'Translation project');

  await app.tap('tab-settings', 'save-copy');
  await app.library.waitFor(() => expect(disk.shared).toHaveLength(1));
  expect(JSON.parse(disk.shared[0]).payments).toHaveLength(JSON.parse(disk.toPick).payments.length);

  await app.tap('language', 'language-he');
  await app.expectText('tab-home', 'בית');
  const { StyleSheet } = require('react-native');
  expect(StyleSheet.flatten((await app.find('app')).props.style).direction).toBe('rtl');
});
