import { getButton } from '~/e2e/support/crewSteps';
import { pickDate, setOffline } from '~/e2e/support/device';
import { expect, test } from '~/e2e/support/fixtures';
import { buildAccount } from '~/tests/support/builders';

test('a rota, a delay and a payslip check made offline reach a second device', async ({
  page,
  openApp,
  openSecondDevice,
}) => {
  const user = await openApp({ account: buildAccount({ profile: { accrualRate: '1.5' } }) });
  const secondDevice = await openSecondDevice(user);
  await setOffline(page, true);

  await getButton(page, 'Plan rota').tap();
  await page.getByRole('radio', { name: '2/3' }).tap();
  await pickDate(page, 'Leave home for the first trip', '2027-01-25');
  await getButton(page, 'Save rota').tap();

  await getButton(page, 'Crew change moved?').tap();
  await page.getByRole('radio', { name: 'Going out' }).tap();
  await getButton(page, 'One day later').tap();
  await getButton(page, 'Save new date').tap();

  await getButton(page, /^Check your February payslip/).tap();
  await page.getByRole('textbox', { name: 'Days off on your payslip' }).fill('3');
  await getButton(page, 'Save check').tap();
  await expect(getButton(page, 'Days off: 10.00')).toBeVisible();

  await setOffline(page, false);

  await expect(getButton(secondDevice, 'Days off: 10.00')).toBeVisible();
  await expect(getButton(secondDevice, /^February payslip matches/)).toBeVisible();
});

test('undoing a synced rota removes it from the second device', async ({
  page,
  openApp,
  openSecondDevice,
}) => {
  const secondDevice = await openSecondDevice(await openApp());
  await getButton(page, 'Plan rota').tap();
  await getButton(page, 'Save rota').tap();
  await expect(getButton(secondDevice, 'Days off: 1.00')).toBeVisible();

  await getButton(page, 'Undo').tap();

  await expect(getButton(secondDevice, 'Days off: 0.00')).toBeVisible();
});
