import { test } from '~/e2e/support/fixtures';
import { buildSampleAccount } from '~/e2e/support/sampleAccount';
import { buildAccount, buildAdjustment, buildCashOut, buildTrip } from '~/tests/support/builders';

for (const [name, query] of [
  ['closed-period', '?period=2027-02-25'],
  ['current-period', ''],
  ['all-periods', '?period=all&balance=both'],
]) {
  test(`Ledger: ${name}`, async ({ openApp, capture }) => {
    await openApp({ account: buildSampleAccount(), url: `/ledger${query}` });
    await capture(`ledger-${name}`, { isFullLength: true });
  });
}

test('Ledger: period sheet', async ({ page, openApp, capture }) => {
  await openApp({ account: buildSampleAccount(), url: '/ledger' });
  await page.getByRole('button', { name: /^Pay period/ }).click();
  await capture('ledger-period-sheet');
});

test('Ledger: empty period', async ({ openApp, capture }) => {
  await openApp({
    account: buildAccount({ trips: [buildTrip()] }),
    url: '/ledger?period=2027-02-25',
  });
  await capture('ledger-empty-period');
});

test('Ledger: first use', async ({ openApp, capture }) => {
  await openApp({
    account: buildAccount({ profile: { openingDate: '2027-03-10' } }),
    url: '/ledger',
  });
  await capture('ledger-first-use');
});

test('Ledger: long reason, large negative balances and a gap', async ({ openApp, capture }) => {
  const reason = 'Held on board by fog, and payroll agreed to correct it. '.repeat(9).slice(0, 500);
  const account = buildAccount({
    profile: { accrualRate: '0.714286', openingVacation: '-1234.56' },
    trips: [buildTrip({ startDate: '2027-02-20', endDate: '2027-03-04' })],
    adjustments: [buildAdjustment({ date: '2027-03-08', amount: '-1234.56', reason })],
    cashOuts: [buildCashOut({ date: '2027-03-20', days: '2.5' })],
  });
  await openApp({ account, url: '/ledger?balance=both' });
  await capture('ledger-extremes', { isFullLength: true });
});
