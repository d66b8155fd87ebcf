import { expect, test } from '~/e2e/support/fixtures';
import { completeSetup } from '~/e2e/support/setupSteps';

test.use({ locale: 'nb-NO', timezoneId: 'Europe/Oslo' });

test('Setup ends on Plan rota above Home', async ({ page, openApp }) => {
  await openApp({ account: null });

  await completeSetup(page, { rota: '4/4', finish: 'Plan my rota' });

  await expect(page.getByRole('heading', { name: 'Plan rota' })).toBeVisible();
  await expect(page.getByRole('radio', { name: '4/4' })).toBeChecked();
  await page.getByRole('button', { name: 'Cancel' }).tap();
  await expect(page.getByRole('button', { name: 'Days off: 0,00' })).toBeVisible();
});

test('the profile from Setup reaches a second device', async ({
  page,
  openApp,
  openSecondDevice,
}) => {
  const user = await openApp({ account: null });
  await completeSetup(page, { rate: '1,5', vacationPerPeriod: '2,08' });
  await expect(page.getByText('Synced')).toBeVisible();

  const secondPage = await openSecondDevice(user);
  await secondPage.goto('/settings/pay-rules');

  await expect(secondPage.getByText('1,5 days off per day on board')).toBeVisible();
});
