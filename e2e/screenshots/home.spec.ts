import { expect, test } from '~/e2e/support/fixtures';
import { buildSampleAccount } from '~/e2e/support/sampleAccount';
import { buildAccount, buildLeave, buildTrip } from '~/tests/support/builders';

test('Home on board', async ({ openApp, capture }) => {
  await openApp({ account: buildSampleAccount() });
  await capture('home-on-board', { isFullLength: true });
});

test('Home offline', async ({ page, openApp, capture }) => {
  await openApp({ account: buildSampleAccount(), now: '2027-03-20T12:00:00Z' });
  await page.context().setOffline(true);
  await expect(page.getByText('Travelling home')).toBeVisible();
  await capture('home-travel-offline');
});

for (const [name, date] of [
  ['leave', '2027-03-27'],
  ['training', '2027-03-31'],
  ['unlogged', '2027-05-28'],
]) {
  test(`Home on a day of ${name}`, async ({ openApp, capture }) => {
    await openApp({ account: buildSampleAccount(), now: `${date}T12:00:00Z` });
    await capture(`home-${name}`, { isFullLength: true });
  });
}

test('Home on first use', async ({ openApp, capture }) => {
  await openApp({ account: buildAccount({ profile: { openingDate: '2027-03-10' } }) });
  await capture('home-first-use');
});

test('Home on a long vacation with large negative balances', async ({ openApp, capture }) => {
  const account = buildAccount({
    profile: { openingDaysOff: '-1234.56', openingVacation: '-1196.56' },
    leaves: [buildLeave({ kind: 'vacation', startDate: '2027-02-01', endDate: '2027-04-30' })],
  });
  await openApp({ account });
  await capture('home-negative', { isFullLength: true });
});

test('Home with both cash-out caveats', async ({ openApp, capture }) => {
  const account = buildAccount({
    profile: { openingDaysOff: '10' },
    leaves: [buildLeave({ startDate: '2027-03-08', endDate: '2027-03-14' })],
    trips: [buildTrip({ startDate: '2027-03-15', endDate: '2027-04-11' })],
  });
  await openApp({ account });
  await capture('home-cash-out-caveats', { isFullLength: true });
});
