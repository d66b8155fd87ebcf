import { pickDate, setOffline } from '~/e2e/support/device';
import { expect, test } from '~/e2e/support/fixtures';
import { buildSampleAccount } from '~/e2e/support/sampleAccount';
import { buildActivity, buildLeave } from '~/tests/support/builders';

const FIRST_DAY = 'Leave home for the first trip';

function buildMoveOptions() {
  const account = buildSampleAccount();
  return { account, url: `/trips/${account.trips[2].id}/move` };
}

test('rota of a new account', async ({ page, openApp, capture }) => {
  await openApp({ url: '/rota/plan?preset=2/3' });
  await capture('rota-first-use', { isFullLength: true });

  await page.getByRole('button', { name: 'Show all 13 months' }).tap();
  await page
    .getByRole('heading', { name: 'Your calendar' })
    .evaluate((node) => node.scrollIntoView());
  await capture('rota-preview');
});

test('rota over existing entries', async ({ page, openApp, capture }) => {
  await openApp({ account: buildSampleAccount(), url: '/rota/plan' });
  await pickDate(page, FIRST_DAY, '2026-12-04');
  await page.getByRole('radio', { name: /^Replace/ }).tap();
  await capture('rota-existing-entries', { isFullLength: true });
});

test('rota with an impossible custom pattern', async ({ page, openApp, capture }) => {
  await openApp({ account: buildSampleAccount(), url: '/rota/plan' });
  await page.getByRole('radio', { name: 'Custom' }).tap();
  await page.getByRole('textbox', { name: 'Days off' }).fill('2');
  await capture('rota-blocked');
});

test('rota that could not be saved', async ({ page, openApp, capture }) => {
  await openApp({ account: buildSampleAccount(), url: '/rota/plan' });
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The storage quota is exceeded.', 'QuotaExceededError');
    };
  });
  await page.getByRole('button', { name: 'Save rota' }).tap();
  await expect(page.getByText(/^Couldn’t save/)).toBeVisible();
  await capture('rota-save-failed');
});

test('rota saved offline', async ({ page, openApp, capture }) => {
  await openApp();
  await setOffline(page, true);
  await page.getByRole('button', { name: 'Plan rota' }).tap();
  await page.getByRole('button', { name: 'Save rota' }).tap();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await capture('rota-saved-offline');
});

test('move absorbed by the leave', async ({ page, openApp, capture }) => {
  await openApp(buildMoveOptions());
  await page.getByRole('button', { name: 'One day later' }).tap();
  await capture('move-absorbed', { isFullLength: true });
});

test('move of the whole rota', async ({ page, openApp, capture }) => {
  await openApp(buildMoveOptions());
  await page.getByRole('radio', { name: /^My whole rota moves/ }).tap();
  await page
    .getByRole('heading', { name: 'What changes' })
    .evaluate((node) => node.scrollIntoView());
  await capture('move-shifted');
});

test('move onto a course', async ({ page, openApp, capture }) => {
  await openApp(buildMoveOptions());
  await pickDate(page, 'New day back home', '2027-03-30');
  await capture('move-blocked');
});

test('move of a deleted trip', async ({ page, openApp, capture }) => {
  await openApp({ url: '/trips/deleted/move' });
  await expect(page.getByText('This entry is gone')).toBeVisible();
  await capture('move-deleted');
});

test('attention with every item', async ({ page, openApp, capture }) => {
  const account = buildSampleAccount();
  account.profile.openingDaysOff = '-1234.56';
  account.leaves = [
    ...account.leaves.slice(1, 3),
    buildLeave({ kind: 'vacation', startDate: '2027-04-02', endDate: '2027-04-05' }),
  ];
  account.activities.push(buildActivity({ kind: 'sick' }));
  await openApp({ account, now: '2027-03-27T12:00:00Z' });
  await page
    .getByRole('heading', { name: 'Needs attention' })
    .evaluate((node) => node.scrollIntoView());
  await capture('home-attention');
});
