import { execFileSync } from 'node:child_process';

import { waitForMail } from '~/e2e/support/api';
import { pickDate, setOffline, signIn } from '~/e2e/support/device';
import { DATABASE_URL } from '~/e2e/support/environment';
import { expect, test } from '~/e2e/support/fixtures';
import { buildSampleAccount } from '~/e2e/support/sampleAccount';

const dumpDatabase = () =>
  execFileSync('pg_dump', ['--data-only', DATABASE_URL], { encoding: 'utf8', maxBuffer: 1e9 });

/** Opens a mailed link's landing page, then follows its deep link inside the preview. */
async function followMailedLink(page, link: string) {
  await page.goto(link);
  const deepLink = await page.getByRole('link', { name: /Open Shoredays/ }).getAttribute('href');
  await page.goto(deepLink.replace('shoredays://', '/'));
}

test('acceptance check 7: a trip added offline reaches a second device', async ({
  page,
  openApp,
  openSecondDevice,
}) => {
  const secondPage = await openSecondDevice(await openApp());
  await setOffline(page, true);

  await page.getByRole('button', { name: 'Add trip' }).tap();
  await pickDate(page, 'Leave home', '2027-03-01');
  await pickDate(page, 'Back home', '2027-03-05');
  await page.getByRole('button', { name: 'Save trip' }).tap();
  await expect(page.getByRole('button', { name: 'Days off: 5.00' })).toBeVisible();
  await expect(page.getByRole('button', { name: '1 pending sync' })).toBeVisible();
  await expect(secondPage.getByRole('button', { name: 'Days off: 5.00' })).toBeHidden();

  await setOffline(page, false);
  await expect(page.getByRole('button', { name: 'Synced', exact: true })).toBeVisible();
  await expect(secondPage.getByRole('button', { name: 'Days off: 5.00' })).toBeVisible();
});

test('acceptance check 11: deletion empties the server and both devices', async ({
  page,
  openApp,
  openSecondDevice,
}) => {
  const user = await openApp({ account: buildSampleAccount() });
  const secondPage = await openSecondDevice(user);
  expect(dumpDatabase().includes(user.userId)).toBe(true);

  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: 'Delete account' }).tap();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete my account' }).tap();
  await expect(page.getByText('Your account and all its data have been deleted.')).toBeVisible();

  const dump = dumpDatabase();
  expect([user.userId, user.email].filter((text) => dump.includes(text))).toEqual([]);
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);

  await signIn(page, user.email);
  await expect(page.getByRole('alert')).toContainText('don’t match');

  await secondPage.getByRole('button', { name: 'Remove from this phone' }).tap();
  await secondPage.getByRole('button', { name: 'Remove', exact: true }).tap();
  await expect.poll(() => secondPage.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('a magic link signs in', async ({ page, openApp }) => {
  const user = await openApp({
    account: buildSampleAccount(),
    isSignedIn: false,
    url: '/auth/magic',
  });
  await page.getByRole('textbox', { name: 'E-mail' }).fill(user.email);
  await page.getByRole('button', { name: 'Send code' }).tap();
  await followMailedLink(page, (await waitForMail(user.email, /sign.in/i)).link);
  await page.getByRole('button', { name: 'Sign in' }).tap();
  await page.getByRole('button', { name: 'Not now' }).tap();
  await expect(page.getByRole('button', { name: 'Days off: 20.50' })).toBeVisible();
});

test('a reset link sets a new password', async ({ page, openApp }) => {
  const user = await openApp({
    account: buildSampleAccount(),
    isSignedIn: false,
    url: '/auth/reset',
  });
  await page.getByRole('textbox', { name: 'E-mail' }).fill(user.email);
  await page.getByRole('button', { name: 'Send code' }).tap();
  await followMailedLink(page, (await waitForMail(user.email, /password/i)).link);
  await page.getByLabel('New password').fill('a new password');
  await page.getByRole('button', { name: 'Save password' }).tap();
  await expect(page.getByRole('button', { name: 'Days off: 20.50' })).toBeVisible();
});

test('a confirmation link confirms the signed-in user’s address', async ({ page, openApp }) => {
  const user = await openApp();
  await followMailedLink(page, (await waitForMail(user.email, /confirm/i)).link);
  await page.getByRole('button', { name: 'Confirm address' }).tap();
  await expect(page.getByRole('heading', { name: 'Address confirmed' })).toBeVisible();
});
