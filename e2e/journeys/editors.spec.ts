import { createEmail } from '~/e2e/support/api';
import { pickDate, signUp } from '~/e2e/support/device';
import { expect, test } from '~/e2e/support/fixtures';
import { completeSetup } from '~/e2e/support/setupSteps';

const NOW = '2027-03-20T12:00:00Z';

test('acceptance check 1: a new account’s 14-day trip earns 12 days off', async ({
  page,
  openApp,
  openSecondDevice,
}) => {
  const email = createEmail();
  await openApp({ isSignedIn: false, now: NOW });
  await signUp(page, email);
  await completeSetup(page);

  await page.getByRole('button', { name: 'Add trip' }).tap();
  await pickDate(page, 'Leave home', '2027-03-01');
  await page.getByRole('radio', { name: '14 days' }).tap();
  await page.getByRole('button', { name: 'Increase Travel days out' }).tap();
  await page.getByRole('button', { name: 'Increase Travel days back' }).tap();
  await expect(page.getByLabel('Earns: +12.00')).toBeVisible();
  await page.getByRole('button', { name: 'Save trip' }).tap();

  await expect(page.getByRole('button', { name: 'Days off: 12.00' })).toBeVisible();
  const secondPage = await openSecondDevice({ email }, NOW);
  await expect(secondPage.getByRole('button', { name: 'Days off: 12.00' })).toBeVisible();
});
