import { setOffline } from '~/e2e/support/device';
import { expect, test } from '~/e2e/support/fixtures';
import { buildSampleAccount } from '~/e2e/support/sampleAccount';

const account = buildSampleAccount();
const trip = account.trips[2];

async function editTripOffline(page, openApp) {
  const user = await openApp({ account, url: `/trips/${trip.id}/edit` });
  await setOffline(page, true);
  await page.getByRole('textbox', { name: 'Note' }).fill('Crew boat from Peterhead');
  await page.getByRole('button', { name: 'Save trip' }).tap();
  await expect(page.getByRole('button', { name: '1 pending sync' })).toBeVisible();
  return user;
}

async function openReview(page) {
  await setOffline(page, false);
  await page.getByRole('button', { name: '1 to review' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Review 1 change' }).tap();
  await expect(page.getByRole('heading', { name: 'Review changes' })).toBeVisible();
}

test('sync sheet when synced', async ({ page, openApp, capture }) => {
  await openApp({ account });
  await page.getByRole('button', { name: 'Synced' }).tap();
  await capture('sync-sheet');
});

test('sync sheet when offline', async ({ page, openApp, capture }) => {
  await editTripOffline(page, openApp);
  await page.getByRole('button', { name: '1 pending sync' }).tap();
  await capture('sync-sheet-offline');
});

test('sync sheet behind a captive portal', async ({ page, openApp, capture }) => {
  await openApp({ account });
  await page.route('**/sync?*', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Ship Wi-Fi</h1>' })
  );
  await page.getByRole('button', { name: 'Synced' }).tap();
  await page.getByRole('button', { name: 'Sync now' }).tap();
  await expect(page.getByText('Couldn’t sync')).toBeVisible();
  await capture('sync-sheet-failed');
});

test('conflict review', async ({ page, openApp, capture }) => {
  const user = await editTripOffline(page, openApp);
  await user.pushRecords({
    trips: [{ ...trip, endDate: '2027-03-19', updatedAt: '2027-03-11T00:00:00.000Z' }],
  });
  await openReview(page);
  await capture('conflict');
  await page.getByRole('button', { name: 'Keep this' }).tap();
  await capture('conflict-empty');
});

test('refused record', async ({ page, openApp, capture }) => {
  await editTripOffline(page, openApp);
  await page.route('**/sync', (route) =>
    route.continue({ postData: route.request().postData()?.replace('Peterhead', '\\u0000') })
  );
  await openReview(page);
  await capture('conflict-refused');
  await page.getByRole('button', { name: 'Discard my change' }).tap();
  await capture('conflict-discard');
});
