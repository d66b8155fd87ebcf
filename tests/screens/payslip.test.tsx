import { act, screen } from 'expo-router/testing-library';

import { pressButton, advanceTimers, typeText } from '~/tests/support/actions';
import { buildAccount, buildLeave, buildPayslipCheck, buildTrip } from '~/tests/support/builders';
import { NORWEGIAN_LOCALE } from '~/tests/support/locales';
import { renderApp } from '~/tests/support/renderApp';
import { TEST_EMAIL } from '~/tests/support/seedSignedInDevice';
import { launchSignedInDevice } from '~/tests/support/testDevice';

const DAYS_OFF = 'Days off on your payslip';
const MARCH_URL = '/payslips/2027-03-25';

const trip = buildTrip({ startDate: '2027-02-26', travelOutDays: 1, travelBackDays: 1 });
const check = buildPayslipCheck({ daysOff: '4', updatedAt: '2027-03-27T12:00:00.000Z' });

/** At the 25 March close the ledger has 4 days off and 2.08 days of vacation. */
function renderAfterClose({ payslipChecks = [], ...options } = {}) {
  const account = buildAccount({
    profile: { vacationPerPeriod: '2.08', openingDate: '2027-02-25', openingFromPayslip: true },
    trips: [trip],
    leaves: [buildLeave({ endDate: '2027-03-28' })],
    payslipChecks,
  });
  return renderApp({ account, now: '2027-03-28T12:00:00Z', ...options });
}

async function writeFromOtherDevice(app, recordType, record) {
  app.server.writeRecords(TEST_EMAIL, [{ recordType, record }]);
  await advanceTimers(2000);
}

describe('checking a payslip', () => {
  test('takes two taps from Home', async () => {
    await renderAfterClose();

    await pressButton(/^Check your March payslip/);
    await typeText(DAYS_OFF, '4');
    await pressButton('Save check');

    expect(screen.getByRole('button', { name: /^March payslip matches/ })).toBeOnTheScreen();
  });

  test('compares while typing, with a decimal comma', async () => {
    await renderAfterClose({ url: MARCH_URL, locale: NORWEGIAN_LOCALE });

    await typeText('Vacation on your payslip', '2,08');

    expect(screen.getByLabelText('Vacation: Matches')).toBeOnTheScreen();
  });

  test('shows a difference and its likely cause', async () => {
    await renderAfterClose({ url: MARCH_URL });

    await typeText(DAYS_OFF, '6');

    expect(screen.getByText('Days off: payslip is 2.00 higher')).toBeOnTheScreen();
    expect(screen.getByText('2 travel days counted as on board')).toBeOnTheScreen();
  });

  test('a differing check changes no balance', async () => {
    await renderAfterClose({ payslipChecks: [{ ...check, daysOff: '99' }] });

    expect(screen.getByRole('button', { name: 'Days off: 1.00' })).toBeOnTheScreen();
  });

  test('one tap prefills the adjustment that makes the payslip match', async () => {
    const app = await renderAfterClose();
    await pressButton(/^Check your March payslip/);
    await typeText(DAYS_OFF, '2.5');

    await pressButton('Adjust Days off by −1.50');
    await pressButton('Save adjustment');

    expect(app.getServerAccount().adjustments).toMatchObject([
      {
        date: '2027-03-25',
        balance: 'daysOff',
        amount: '-1.5',
        reason: 'To match the March payslip',
      },
    ]);
    expect(screen.getByText('March payslip matches')).toBeOnTheScreen();
  });

  test.each([
    ['', 'Enter at least one balance from your payslip.'],
    ['4 days', 'Use digits only, with no words or symbols.'],
  ])('refuses "%s" with its cause', async (text, message) => {
    await renderAfterClose({ url: MARCH_URL });

    await typeText(DAYS_OFF, text);
    await pressButton('Save check');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('a vacation figure clears the request for a balance', async () => {
    await renderAfterClose({ url: MARCH_URL });
    await pressButton('Save check');

    await typeText('Vacation on your payslip', '2');

    expect(screen.queryByText('Enter at least one balance from your payslip.')).toBeNull();
  });

  test('a check saved offline reaches a second device after reconnecting', async () => {
    const app = await renderAfterClose({ url: MARCH_URL });
    const secondDevice = await act(() => launchSignedInDevice(app.server));
    act(() => app.services.connectivity.setOnline(false));
    await typeText(DAYS_OFF, '4');
    await pressButton('Save check');
    expect(secondDevice.getAccount().payslipChecks).toEqual([]);

    act(() => app.services.connectivity.setOnline(true));
    await advanceTimers(2000);

    expect(secondDevice.getAccount().payslipChecks).toMatchObject([{ daysOff: '4' }]);
  });
});

describe('a saved check', () => {
  test('is edited in place from the Ledger', async () => {
    const app = await renderAfterClose({
      payslipChecks: [check],
      url: '/ledger?period=2027-03-25',
    });

    await pressButton('Edit payslip check');
    await typeText(DAYS_OFF, '5');
    await pressButton('Save check');

    expect(app.getServerAccount().payslipChecks).toMatchObject([{ id: check.id, daysOff: '5' }]);
    expect(screen.getByText('Differs from your payslip')).toBeOnTheScreen();
  });

  test('is deleted, and restored by Undo', async () => {
    const app = await renderAfterClose({ payslipChecks: [check], url: MARCH_URL });
    await pressButton('Delete check');
    expect(app.getServerAccount().payslipChecks).toMatchObject([{ deleted: true }]);

    await pressButton('Undo');

    expect(app.getServerAccount().payslipChecks).toMatchObject([{ deleted: false, daysOff: '4' }]);
  });

  test('is flagged on Home when a later edit breaks the match', async () => {
    const app = await renderAfterClose({ payslipChecks: [check] });

    await writeFromOtherDevice(app, 'trip', { ...trip, travelBackDays: 0 });
    await pressButton(/^March payslip differs after an edit/);

    expect(screen.getByText(/^The trip from 26 Feb was saved after this check/)).toBeOnTheScreen();
  });

  test('leads to the edit that broke the match', async () => {
    const app = await renderAfterClose({ payslipChecks: [check], url: MARCH_URL });
    await writeFromOtherDevice(app, 'trip', { ...trip, travelBackDays: 0 });

    await pressButton('Open the trip');

    expect(screen).toHavePathname(`/trips/${trip.id}/edit`);
  });

  test('stays flagged after the next period has closed', async () => {
    const payslipChecks = [{ ...check, daysOff: '5' }];
    await renderAfterClose({ payslipChecks, now: '2027-04-28T12:00:00Z' });

    expect(screen.getByText('March payslip differs')).toBeOnTheScreen();
  });

  test('keeps its figures on screen when another device deletes it', async () => {
    const app = await renderAfterClose({ payslipChecks: [check], url: MARCH_URL });

    await writeFromOtherDevice(app, 'payslipCheck', { ...check, deleted: true });

    expect(screen.getByText('Deleted on another device')).toBeOnTheScreen();
    expect(screen.getByLabelText(DAYS_OFF)).toHaveDisplayValue('4');
  });
});

describe('a link to a period that cannot be checked', () => {
  test('shows the expected balances of an open period', async () => {
    await renderAfterClose({ url: '/payslips/2027-04-25' });

    expect(screen.getByText('This period is still open')).toBeOnTheScreen();
    expect(screen.getByLabelText('Vacation: 4.16')).toBeOnTheScreen();
  });

  test('leads from an open period to the calendar', async () => {
    await renderAfterClose({ url: '/payslips/2027-04-25' });

    await pressButton('Open calendar');

    expect(screen).toHavePathname('/calendar');
  });

  test('explains a period before the opening balances', async () => {
    await renderAfterClose({ url: '/payslips/2027-02-25' });

    expect(screen.getByText('Nothing to compare yet')).toBeOnTheScreen();
  });

  test('opens the containing period for a date that is not a close', async () => {
    await renderAfterClose({ url: '/payslips/2027-03-20' });

    expect(screen.getByRole('heading', { name: '26 Feb – 25 Mar' })).toBeOnTheScreen();
  });

  test('opens the Ledger for text that is not a date', async () => {
    await renderAfterClose({ url: '/payslips/march' });

    expect(screen).toHavePathname('/ledger');
  });
});
