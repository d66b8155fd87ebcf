import { expect, test } from '~/e2e/support/fixtures';
import { buildSampleAccount } from '~/e2e/support/sampleAccount';

const FEBRUARY_URL = '/payslips/2027-02-25';

test('payslip not yet checked', async ({ page, openApp, capture }) => {
  await openApp({ account: { ...buildSampleAccount(), payslipChecks: [] }, url: FEBRUARY_URL });
  await capture('payslip-empty');

  await page.getByRole('button', { name: 'Save check' }).tap();
  await capture('payslip-invalid');
});

test('payslip that matches', async ({ openApp, capture }) => {
  await openApp({ account: buildSampleAccount(), url: FEBRUARY_URL });
  await capture('payslip-matches');
});

test('payslip that differs', async ({ page, openApp, capture }) => {
  await openApp({ account: buildSampleAccount(), url: FEBRUARY_URL });
  await page.getByRole('textbox', { name: 'Days off on your payslip' }).fill('9.5');
  await page.getByRole('textbox', { name: 'Vacation on your payslip' }).fill('8.33');
  await page
    .getByText('Days off: payslip is')
    .evaluate((node) => node.scrollIntoView({ block: 'center' }));
  await capture('payslip-differs', { isFullLength: true });
});

test('payslip broken by a later edit', async ({ openApp, capture }) => {
  const account = buildSampleAccount();
  account.profile.openingDaysOff = '-1218.56';
  account.payslipChecks[0].note = 'Asked payroll about the travel days. '.repeat(14).slice(0, 500);
  Object.assign(account.trips[1], { travelBackDays: 0, updatedAt: '2027-03-05T09:00:00.000Z' });
  await openApp({ account, url: FEBRUARY_URL });
  await capture('payslip-edited', { isFullLength: true });
});

test('payslip deleted on another device', async ({ page, openApp, capture }) => {
  const account = buildSampleAccount();
  const user = await openApp({ account, url: FEBRUARY_URL });
  const tombstone = {
    ...account.payslipChecks[0],
    deleted: true,
    updatedAt: '2027-03-10T12:00:00.000Z',
  };
  await user.pushRecords({ payslipChecks: [tombstone] });
  await expect(page.getByText('Deleted on another device')).toBeVisible();
  await capture('payslip-deleted-elsewhere');
});

test('payslip of an open period', async ({ openApp, capture }) => {
  await openApp({ account: buildSampleAccount(), url: '/payslips/2027-03-25' });
  await capture('payslip-open-period');
});

test('payslip before the opening balances', async ({ openApp, capture }) => {
  await openApp({ account: buildSampleAccount(), url: '/payslips/2026-11-25' });
  await capture('payslip-before-opening');
});
