import { pickDate } from '~/e2e/support/device';
import { expect, test } from '~/e2e/support/fixtures';
import { buildSampleAccount } from '~/e2e/support/sampleAccount';
import {
  buildAccount,
  buildAdjustment,
  buildCashOut,
  buildLeave,
  buildTrip,
} from '~/tests/support/builders';

const LONG_NOTE = 'Helicopter from Dyce delayed by fog, so we waited at the hotel. '
  .repeat(8)
  .slice(0, 500);

const ADD_SCREENS = {
  'trip-add': '/trips/add',
  'trip-before-payslip': '/trips/add?startDate=2026-11-01',
  'leave-add': '/leaves/add',
  'leave-clash-several': '/leaves/add?kind=vacation&startDate=2027-03-18&endDate=2027-05-05',
  'activity-add': '/activities/add',
  'activity-clash': '/activities/add?startDate=2027-05-10&endDate=2027-05-12',
  'cash-out-add': '/cash-outs/add',
  'adjustment-add': '/adjustments/add',
};

for (const [name, url] of Object.entries(ADD_SCREENS)) {
  test(name, async ({ openApp, capture }) => {
    await openApp({ account: buildSampleAccount(), url });
    await capture(name);
  });
}

test('trip-invalid', async ({ page, openApp, capture }) => {
  await openApp({ url: '/trips/add' });
  await pickDate(page, 'Back home', '2027-03-01');
  await capture('trip-invalid');
});

test('trip-edit', async ({ page, openApp, capture }) => {
  const trip = buildTrip({ travelOutDays: 2, travelBackDays: 1, note: LONG_NOTE });
  const account = buildAccount({ profile: { openingDaysOff: '-1245.56' }, trips: [trip] });
  const user = await openApp({ account, url: `/trips/${trip.id}/edit` });
  await capture('trip-edit-long-note', { isFullLength: true });

  await user.pushRecords({
    trips: [{ ...trip, note: 'Fog', updatedAt: '2027-01-02T00:00:00.000Z' }],
  });
  await expect(page.getByText('Changed on another device')).toBeVisible();
  await capture('trip-changed-elsewhere');

  await user.pushRecords({
    trips: [{ ...trip, deleted: true, updatedAt: '2027-01-03T00:00:00.000Z' }],
  });
  await expect(page.getByText('Deleted on another device')).toBeVisible();
  await capture('trip-deleted-elsewhere');
});

test('leave-edit', async ({ page, openApp, capture }) => {
  const leave = buildLeave();
  const account = buildAccount({ profile: { openingDaysOff: '-1229.56' }, leaves: [leave] });
  await openApp({ account, url: `/leaves/${leave.id}/edit` });
  await capture('leave-below-zero');

  await page.getByRole('textbox', { name: 'Note' }).fill('Garden');
  await page.getByRole('button', { name: 'Cancel' }).tap();
  await capture('leave-discard');

  await page.getByRole('button', { name: 'Keep editing' }).tap();
  await page.getByRole('button', { name: 'Delete leave' }).tap();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await capture('leave-deleted');
});

test('cash-out-above-safe', async ({ page, openApp, capture }) => {
  await openApp({ account: buildSampleAccount(), url: '/cash-outs/add' });
  await page.getByRole('textbox', { name: 'Days to cash out' }).fill('18');
  await capture('cash-out-above-safe');
});

test('cash-out-caveats', async ({ page, openApp, capture }) => {
  const account = buildAccount({
    profile: { openingDaysOff: '10' },
    leaves: [buildLeave()],
    trips: [buildTrip({ startDate: '2027-03-21', endDate: '2027-04-03' })],
  });
  await openApp({ account, url: '/cash-outs/add' });
  await page.getByRole('button', { name: 'Use all' }).tap();
  await capture('cash-out-caveats');
});

test('adjustment-invalid', async ({ page, openApp, capture }) => {
  await openApp({ url: '/adjustments/add' });
  await page.getByRole('textbox', { name: 'Amount' }).fill('1,2,3');
  await page.getByRole('button', { name: 'Save adjustment' }).tap();
  await capture('adjustment-invalid');
});

test('adjustment-save-failed', async ({ page, openApp, capture }) => {
  const adjustment = buildAdjustment({ amount: '-1234.56' });
  const account = buildAccount({ adjustments: [adjustment] });
  await openApp({ account, url: `/adjustments/${adjustment.id}/edit` });
  await page.getByRole('textbox', { name: 'Reason' }).fill(LONG_NOTE);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The storage quota is exceeded.', 'QuotaExceededError');
    };
  });
  await page.getByRole('button', { name: 'Save adjustment' }).tap();
  await expect(page.getByText(/^Couldn’t save/)).toBeVisible();
  await capture('adjustment-save-failed');
});

test('trip-saving', async ({ page, openApp, capture }) => {
  await openApp({
    url: '/trips/add',
    prepare: (services) => (window.storageUnderTest = services.storage),
  });
  await page.evaluate(() => (window.storageUnderTest.multiSet = () => new Promise(() => {})));
  await page.getByRole('button', { name: 'Save trip' }).tap();
  await expect(page.getByRole('button', { name: 'Save trip' })).toHaveAttribute(
    'aria-busy',
    'true'
  );
  await capture('trip-saving');
});

test('date-picker', async ({ page, openApp, capture }) => {
  await openApp({ url: '/trips/add' });
  await page.getByRole('button', { name: 'Leave home, ' }).tap();
  await capture('date-picker');
});

test('activity-edit', async ({ openApp, capture }) => {
  const account = buildSampleAccount();
  await openApp({ account, url: `/activities/${account.activities[0].id}/edit` });
  await capture('activity-edit');
});

test('cash-out-edit', async ({ openApp, capture }) => {
  const cashOut = buildCashOut({ days: '2.5' });
  const account = { ...buildSampleAccount(), cashOuts: [cashOut] };
  await openApp({ account, url: `/cash-outs/${cashOut.id}/edit` });
  await capture('cash-out-edit');
});
