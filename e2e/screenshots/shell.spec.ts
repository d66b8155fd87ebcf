import { prepareServices, signIn } from '~/e2e/support/device';
import { expect, test } from '~/e2e/support/fixtures';

test('first sync', async ({ page, openApp, capture }) => {
  const user = await openApp({ isSignedIn: false });
  let failPulls = () => {};
  const pullsFail = new Promise<void>((resolve) => (failPulls = resolve));
  await page.route('**/sync', (route) => pullsFail.then(() => route.abort()));
  await signIn(page, user.email);
  await expect(page.getByText('Fetching your days')).toBeVisible();
  await capture('first-sync');
  failPulls();
  await expect(page.getByText('Couldn’t fetch your days')).toBeVisible();
  await capture('first-sync-failed');
});

test('unreadable storage', async ({ openApp, capture }) => {
  await openApp({
    isSignedIn: false,
    prepare: (services) =>
      (services.storage.getItem = () => Promise.reject(new Error('Read failed'))),
  });
  await capture('storage-error');
});

test('not found', async ({ openApp, capture }) => {
  await openApp({ url: '/no-such-screen' });
  await capture('not-found');
});

test('render error', async ({ page, openApp, capture, consoleProblems }) => {
  await openApp({
    prepare: (services) => {
      services.datePicker.Picker = () => {
        throw new Error('Picker failed');
      };
    },
  });
  await page.getByRole('button', { name: 'Add trip' }).tap();
  await page.getByRole('button', { name: 'Leave home, ' }).tap();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  // The development overlay reports the same error on top of the screen.
  await page.addStyleTag({ content: 'body > :not(#root) { display: none !important }' });
  await capture('render-error');
  expect(consoleProblems.splice(0).join()).toContain('Picker failed');
});

test('loading', async ({ page, openApp, capture }) => {
  await openApp();
  await prepareServices(
    page,
    (services) => (services.tokenStore.load = () => new Promise(() => {}))
  );
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('loading');
});
