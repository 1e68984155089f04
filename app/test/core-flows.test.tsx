import { launchApp, wipePhone } from './support/phone-app';

afterEach(wipePhone);

test('an income gives its tithe, which is still there after a restart', async () => {
  const app = await launchApp();
  await app.onboard();
  await app.addIncome('1,000');
  await app.expectText('tithe-due', '€100.00');

  const restarted = await launchApp();
  await restarted.expectText('tithe-remaining', '€100.00');
});
