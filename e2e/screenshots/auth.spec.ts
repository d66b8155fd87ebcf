import { createEmail, waitForMail } from '~/e2e/support/api';
import { setOffline, signIn } from '~/e2e/support/device';
import { expect, test } from '~/e2e/support/fixtures';
import { buildSampleAccount } from '~/e2e/support/sampleAccount';

test('sign in', async ({ page, openApp, capture }) => {
  const user = await openApp({ isSignedIn: false });
  await capture('sign-in');
  await signIn(page, user.email, 'not-the-password');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-error');
});

test('create account', async ({ page, openApp, capture }) => {
  await openApp({ isSignedIn: false, url: '/auth/create-account' });
  await capture('create-account');
  await page.getByRole('textbox', { name: 'E-mail' }).fill('crew.example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill('short');
  await page.getByRole('button', { name: 'Create account' }).tap();
  await capture('create-account-invalid');
});

test('magic link', async ({ page, openApp, capture }) => {
  const user = await openApp({ isSignedIn: false, url: '/auth/magic' });
  await page.getByRole('textbox', { name: 'E-mail' }).fill(user.email);
  await capture('magic-address');
  await page.getByRole('button', { name: 'Send code' }).tap();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await capture('magic-code');
  const { code } = await waitForMail(user.email, /sign.in/i);
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByRole('button', { name: 'Sign in' }).tap();
  await expect(page.getByText('Your password was removed')).toBeVisible();
  await capture('password-removed');
});

test('password reset from a link', async ({ openApp, capture }) => {
  await openApp({
    isSignedIn: false,
    url: `/auth/reset?email=${createEmail()}&code=7K2M-9XQ4-TB6D`,
  });
  await capture('reset-from-link');
});

test('confirm address', async ({ page, openApp, capture }) => {
  const user = await openApp({ url: '/confirm-email' });
  await capture('confirm-email');
  const { code } = await waitForMail(user.email, /confirm/i);
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByRole('button', { name: 'Confirm address' }).tap();
  await expect(page.getByText('Address confirmed')).toBeVisible();
  await capture('confirm-email-done');
});

test('delete account', async ({ page, openApp, capture }) => {
  await openApp({ url: '/settings/delete-account' });
  await capture('delete-account');
  await setOffline(page, true);
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete my account' }).tap();
  await capture('delete-account-offline');
});

test('account deleted on another device', async ({ page, openApp, capture }) => {
  const user = await openApp({ account: buildSampleAccount() });
  await user.client.delete('/account');
  await expect(page.getByText('This account was deleted')).toBeVisible();
  await capture('account-deleted-elsewhere');
  await page.getByRole('button', { name: 'Remove from this phone' }).tap();
  await capture('account-remove-copy');
});

test('expired sign-in', async ({ page, openApp, capture }) => {
  const user = await openApp();
  await user.client.post('/auth/reset', { email: user.email });
  const { code } = await waitForMail(user.email, /password/i);
  await user.client.post('/auth/reset/confirm', {
    email: user.email,
    code,
    password: 'another-password',
  });
  await expect(page.getByText('Please sign in again')).toBeVisible();
  await capture('sign-in-expired');
});

test('sign in offline', async ({ page, openApp, capture }) => {
  const user = await openApp({ isSignedIn: false });
  await setOffline(page, true);
  await signIn(page, user.email);
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-offline');
});

test('sign in while the server is slow', async ({ page, openApp, capture }) => {
  const user = await openApp({ isSignedIn: false });
  await page.route('**/auth/login', () => {});
  await signIn(page, user.email);
  await capture('sign-in-busy');
});

test('password reset request', async ({ openApp, capture }) => {
  await openApp({ isSignedIn: false, url: '/auth/reset' });
  await capture('reset-address');
});
