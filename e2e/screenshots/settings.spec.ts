import { setOffline } from '~/e2e/support/device';
import { test } from '~/e2e/support/fixtures';
import { buildSampleAccount } from '~/e2e/support/sampleAccount';
import { buildAccount, buildEvent } from '~/tests/support/builders';

const denyPermission = (services) => (services.notificationScheduler.permission = 'denied');

function buildAccountWithReminders() {
  const account = buildSampleAccount();
  const events = account.events.map((event) => ({ ...event, reminderOffsetMin: 1440 }));
  return { ...account, events };
}

test('settings tab', async ({ page, openApp, capture }) => {
  await openApp({ account: buildSampleAccount(), url: '/settings' });
  await capture('settings', { isFullLength: true });
  await page.getByRole('button', { name: 'Sign out' }).tap();
  await capture('settings-sign-out');
});

test('settings with notifications denied and long values', async ({ openApp, capture }) => {
  const profile = {
    accrualRate: '0.714286',
    closeDayOfMonth: 31,
    openingDaysOff: '-1234.56',
    countryCode: 'VC',
    timeZone: 'America/St_Vincent',
  };
  await openApp({ account: buildAccount({ profile }), url: '/settings', prepare: denyPermission });
  await capture('settings-denied');
});

test('sign-out with unsent changes', async ({ page, openApp, capture }) => {
  await openApp({ url: '/settings/reminders' });
  await setOffline(page, true);
  await page.getByRole('switch', { name: 'Events' }).tap();
  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: 'Sign out' }).tap();
  await capture('settings-sign-out-unsent');
});

test('reminders on and off', async ({ page, openApp, capture }) => {
  await openApp({ account: buildAccountWithReminders(), url: '/settings/reminders' });
  await capture('reminders');
  await page.getByRole('switch', { name: 'Period close' }).tap();
  await page.getByRole('switch', { name: 'Events' }).tap();
  await capture('reminders-off');
});

test('reminders denied', async ({ openApp, capture }) => {
  await openApp({ url: '/settings/reminders', prepare: denyPermission });
  await capture('reminders-denied');
});

test('reminders without exact alarms, in another time zone', async ({ openApp, capture }) => {
  const title = 'Survival course refresher and helicopter escape training at the Aberdeen centre';
  await openApp({
    account: buildAccount({
      profile: { timeZone: 'Asia/Manila', closeReminderLeadDays: 7 },
      events: [buildEvent({ title, reminderOffsetMin: 10_080 })],
    }),
    url: '/settings/reminders',
    prepare: (services) => (services.notificationScheduler.permission = 'grantedInexact'),
  });
  await capture('reminders-inexact');
});

test('reminders that the phone refused', async ({ openApp, capture }) => {
  await openApp({
    url: '/settings/reminders',
    prepare: (services) =>
      (services.notificationScheduler.schedule = () => Promise.reject(new Error('Refused'))),
  });
  await capture('reminders-failed');
});

test('appearance', async ({ openApp, capture }) => {
  await openApp({ url: '/settings/appearance' });
  await capture('appearance');
});

test('export filled', async ({ openApp, capture }) => {
  await openApp({ account: buildSampleAccount(), url: '/settings/export' });
  await capture('export');
});

test('export of an empty account in progress', async ({ page, openApp, capture }) => {
  await openApp({
    url: '/settings/export',
    prepare: (services) => (services.fileSharing.shareFile = () => new Promise(() => {})),
  });
  await page.getByRole('button', { name: 'Share ledger' }).tap();
  await capture('export-empty-busy');
});

test('privacy', async ({ openApp, capture }) => {
  await openApp({ url: '/settings/privacy' });
  await capture('privacy', { isFullLength: true });
});

test('about', async ({ openApp, capture }) => {
  await openApp({ url: '/settings/about' });
  await capture('about');
});
