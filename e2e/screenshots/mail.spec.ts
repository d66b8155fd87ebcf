import { createUser, waitForMail } from '~/e2e/support/api';
import { API_URL } from '~/e2e/support/environment';
import { expect, test } from '~/e2e/support/fixtures';

async function waitForConfirmationMail() {
  const { email } = await createUser(null);
  return waitForMail(email, /confirm/i);
}

test('mail with a code', async ({ page, capture }) => {
  const { html } = await waitForConfirmationMail();
  await page.setContent(html);
  await capture('mail');
});

test('landing page of a mailed link', async ({ page, capture }) => {
  const { link } = await waitForConfirmationMail();
  await page.goto(`${API_URL}/open${new URL(link).hash}`);
  await expect(page.getByRole('link', { name: 'Open Shoredays' })).toBeVisible();
  await capture('mail-landing-page');
});

test('landing page of an incomplete link', async ({ page, capture }) => {
  await page.goto(`${API_URL}/open`);
  await expect(page.getByText('This link is incomplete')).toBeVisible();
  await capture('mail-landing-page-incomplete');
});
