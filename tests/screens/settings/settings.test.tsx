import { act, fireEvent, screen } from 'expo-router/testing-library';
import { colorScheme } from 'nativewind';

import { createProfileEdit } from '~/domain/recordChanges';
import { selectChoice, pressButton, advanceTimers, toggleSwitch } from '~/tests/support/actions';
import {
  buildAccount,
  buildAdjustment,
  buildPayRuleChange,
  buildTrip,
} from '~/tests/support/builders';
import { NORWEGIAN_LOCALE } from '~/tests/support/locales';
import { renderApp, startApp } from '~/tests/support/renderApp';
import { TEST_EMAIL } from '~/tests/support/seedSignedInDevice';

const getSharedFiles = (app) => app.services.fileSharing.sharedFiles;

describe('the Settings tab', () => {
  test('shows the address and the current values', async () => {
    const account = buildAccount({
      profile: { openingDaysOff: '-2.5', regionCode: 'GB-SCT', eventRemindersOn: false },
      payRuleChanges: [buildPayRuleChange({ effectiveDate: '2027-03-01', accrualRate: '1.5' })],
    });

    await renderApp({ account, url: '/settings' });

    expect(screen.getByLabelText(`Signed in as ${TEST_EMAIL}`)).toBeOnTheScreen();
    expect(screen.getByText('Rate 1.5 · Monthly on the 25th')).toBeOnTheScreen();
    expect(screen.getByText('−2.50 days off · 0.00 vacation')).toBeOnTheScreen();
    expect(screen.getByText('Scotland · London time')).toBeOnTheScreen();
    expect(screen.getByText('Period close only')).toBeOnTheScreen();
  });

  test.each([
    ['Confirm your address', '/confirm-email'],
    ['Pay rules', '/settings/pay-rules'],
    ['Opening balances', '/settings/opening-balances'],
    ['Holidays and time zone', '/settings/region'],
    ['Reminders', '/settings/reminders'],
    ['Appearance', '/settings/appearance'],
    ['Export', '/settings/export'],
    ['Privacy', '/settings/privacy'],
    ['About Shoredays', '/settings/about'],
    ['Change password', '/auth/reset'],
    ['Delete account', '/settings/delete-account'],
  ])('the row "%s" opens %s', async (label, pathname) => {
    await renderApp({ url: '/settings', isEmailConfirmed: false });

    await pressButton(new RegExp(`^${label}`));

    expect(screen).toHavePathname(pathname);
  });

  test('does not ask to confirm a confirmed address', async () => {
    await renderApp({ url: '/settings' });

    expect(screen.queryByText('Confirm your address')).toBeNull();
  });

  test('About shows the disclaimer and the credits', async () => {
    await renderApp({ url: '/settings/about' });

    expect(screen.getByText(/Your official payslip takes precedence/)).toBeOnTheScreen();
    expect(screen.getByText(/“holidays” project/)).toBeOnTheScreen();
  });
});

describe('appearance', () => {
  test('a choice applies at once', async () => {
    await renderApp({ url: '/settings/appearance' });

    await selectChoice('Dark');

    expect(colorScheme.get()).toBe('dark');
  });

  test('a choice is restored at the next start', async () => {
    const { services } = await renderApp({ url: '/settings/appearance' });
    await selectChoice('Dark');
    screen.unmount();
    colorScheme.set('system');

    await startApp(services, '/settings/appearance');

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
    expect(colorScheme.get()).toBe('dark');
  });
});

describe('export', () => {
  const account = buildAccount({
    trips: [buildTrip()],
    adjustments: [buildAdjustment({ date: '2027-03-05', balance: 'vacation', amount: '-1.5' })],
  });

  test("the Ledger tab shares only its filter's rows, in the phone's number format", async () => {
    const app = await renderApp({ account, url: '/ledger', locale: NORWEGIAN_LOCALE });
    await selectChoice('Vacation');

    await pressButton('Share as a spreadsheet');

    expect(getSharedFiles(app)[0].content.split('\r\n').slice(1)).toEqual([
      '2027-03-05;Vacation;Payroll correction;-1,5;-1,5;;;;;',
      '',
    ]);
  });

  test.each([
    ['Share ledger', 'shoredays-ledger-2027-03-10.csv', '2027-01-01,Vacation,Opening balance,0,0'],
    ['Share rota', 'shoredays-rota-2027-03-10.ics', 'DTEND;VALUE=DATE:20270315'],
    ['Share all data', 'shoredays-records-2027-03-10.json', '"reason": "Payroll correction"'],
  ])('"%s" shares %s', async (label, name, expectedText) => {
    const app = await renderApp({ account, url: '/settings/export' });

    await pressButton(label);

    expect(getSharedFiles(app)).toMatchObject([
      { name, content: expect.stringContaining(expectedText) },
    ]);
  });

  test('a double tap shares once', async () => {
    const app = await renderApp({ account, url: '/settings/export' });
    const button = screen.getByRole('button', { name: 'Share ledger' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTimers();

    expect(getSharedFiles(app)).toHaveLength(1);
  });

  test('an empty rota cannot be shared', async () => {
    await renderApp({ url: '/settings/export' });

    expect(screen.getByRole('button', { name: 'Share rota' })).toBeDisabled();
  });

  test('a failure is shown', async () => {
    const app = await renderApp({ url: '/settings/export' });
    app.services.fileSharing.isFailing = true;

    await pressButton('Share ledger');

    expect(screen.getByText(/^Couldn’t create the file/)).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  async function signOut() {
    await pressButton('Sign out');
    await pressButton('Yes, sign out');
  }

  async function editProfileOffline() {
    const app = await renderApp({ url: '/settings' });
    await act(async () => app.services.connectivity.setOnline(false));
    await pressButton(/^Reminders/);
    await toggleSwitch('Events');
    await pressButton('Back');
    return app;
  }

  test('returns to Sign-in', async () => {
    await renderApp({ url: '/settings' });

    await signOut();

    expect(screen).toHavePathname('/auth/sign-in');
  });

  test('cancels all reminders', async () => {
    const { services } = await renderApp({ url: '/settings' });
    expect(services.notificationScheduler.getScheduled()).toHaveLength(50);

    await signOut();

    expect(services.notificationScheduler.getScheduled()).toEqual([]);
  });

  test('deletes the copies of exported files', async () => {
    const app = await renderApp({ url: '/settings' });
    await pressButton(/^Export/);
    await pressButton('Share all data');
    await pressButton('Back');

    await signOut();

    expect(getSharedFiles(app)).toEqual([]);
  });

  test('can be cancelled', async () => {
    await renderApp({ url: '/settings' });

    await pressButton('Sign out');
    await pressButton('Stay signed in');

    expect(screen).toHavePathname('/settings');
  });

  test('warns of an unsent change', async () => {
    await editProfileOffline();

    await pressButton('Sign out');

    expect(screen.getByText(/^1 change hasn’t been sent yet and will be lost/)).toBeOnTheScreen();
  });

  test('warns of an unreviewed conflict', async () => {
    const app = await editProfileOffline();
    const otherEdit = createProfileEdit(buildAccount().profile, { closeReminderLeadDays: 5 });
    app.server.writeRecords(TEST_EMAIL, [otherEdit], '2027-03-10T13:00:00.000Z');
    await act(async () => app.services.connectivity.setOnline(true));
    await advanceTimers();

    await pressButton('Sign out');

    expect(screen.getByText(/^1 edit is waiting for your review/)).toBeOnTheScreen();
  });
});
