import { screen } from 'expo-router/testing-library';

import {
  selectChoice,
  pickDate,
  pressButton,
  toggleSwitch,
  typeText,
} from '~/tests/support/actions';
import {
  buildAccount,
  buildAdjustment,
  buildCashOut,
  buildLeave,
  buildTrip,
} from '~/tests/support/builders';
import { NORWEGIAN_LOCALE } from '~/tests/support/locales';
import { renderApp } from '~/tests/support/renderApp';

describe('the cash-out editor', () => {
  const profile = { openingDaysOff: '10' };

  /** 10 days off today, and 5 at the 25 March close. */
  function renderCashOut(records: Parameters<typeof buildAccount>[0] = {}) {
    const account = buildAccount({ profile, leaves: [buildLeave()], ...records });
    return renderApp({ account, url: '/cash-outs/add' });
  }

  test('shows the safe maximum and the close that limits it', async () => {
    await renderCashOut();

    expect(screen.getByLabelText('Safe to cash out: 5 days')).toBeOnTheScreen();
    expect(screen.getByText('Limited by the 25 Mar close')).toBeOnTheScreen();
  });

  test('saves the whole safe maximum without an acknowledgement', async () => {
    const app = await renderCashOut();

    await pressButton('Use all');
    await pressButton('Save cash-out');

    expect(app.getServerAccount()).toMatchObject({
      cashOuts: [{ date: '2027-03-10', days: '5' }],
    });
  });

  test('takes the safe maximum from a future date', async () => {
    await renderCashOut({ trips: [buildTrip({ startDate: '2027-04-01', endDate: '2027-04-14' })] });

    await pickDate('Date', '2027-04-20');

    expect(screen.getByLabelText('Safe to cash out on 20 Apr: 19 days')).toBeOnTheScreen();
  });

  test('leaves the edited cash-out out of the safe maximum', async () => {
    const cashOut = buildCashOut({ date: '2027-03-01', days: '8' });
    const account = buildAccount({ profile, cashOuts: [cashOut] });
    await renderApp({ account, url: `/cash-outs/${cashOut.id}/edit` });

    expect(screen.getByLabelText('Safe to cash out: 10 days')).toBeOnTheScreen();
  });

  test('says when the plan ends on a trip', async () => {
    await renderCashOut({ trips: [buildTrip({ startDate: '2027-04-01', endDate: '2027-04-14' })] });

    expect(screen.getByText(/^No leave is planned after your last trip/)).toBeOnTheScreen();
  });

  test('says when a safe amount dips below zero between closes', async () => {
    await renderCashOut({ trips: [buildTrip({ startDate: '2027-03-20', endDate: '2027-03-23' })] });

    await typeText('Days to cash out', '7');

    expect(screen.getByText(/−2\.00 on 19 Mar, between/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save cash-out' })).toBeEnabled();
  });

  test('shows a shortfall unrounded when it would round to zero', async () => {
    await renderCashOut({ profile: { openingDaysOff: '6.999993' }, leaves: [] });

    await typeText('Days to cash out', '7');

    expect(screen.getByText('Days off would be −0.000007 on 10 Mar.')).toBeOnTheScreen();
  });

  test.each([
    ['amount', () => typeText('Days to cash out', '7')],
    ['date', () => pickDate('Date', '2027-03-11')],
  ])('resets the acknowledgement when the %s changes', async (_field, changeField) => {
    await renderCashOut();
    await typeText('Days to cash out', '6');
    await toggleSwitch('I understand');

    await changeField();

    expect(screen.getByRole('switch', { name: 'I understand' })).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Save cash-out' })).toBeDisabled();
  });

  test('accepts a decimal comma and surrounding spaces', async () => {
    const app = await renderCashOut();

    await typeText('Days to cash out', ' 2,5 ');
    await pressButton('Save cash-out');

    expect(app.getServerAccount()).toMatchObject({ cashOuts: [{ days: '2.5' }] });
  });

  test.each([
    ['1,2,3', 'Use one decimal point or comma, and no thousands separator.'],
    ['2 days', 'Use digits only, with no words or symbols.'],
    ['1.2', 'Use whole or half days.'],
    ['0', 'Enter more than zero.'],
    ['', 'Enter a number.'],
  ])('keeps "%s" in the field and names the cause', async (text, message) => {
    await renderCashOut();

    await typeText('Days to cash out', text);
    await pressButton('Save cash-out');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Days to cash out')).toHaveDisplayValue(text);
  });

  test('says that a date on the opening payslip is not counted', async () => {
    await renderCashOut({ profile: { openingFromPayslip: true, openingDate: '2027-02-25' } });

    await pickDate('Date', '2027-02-25');
    await typeText('Days to cash out', '3');

    expect(screen.getByText(/25 Feb payslip, so this is kept but not counted/)).toBeOnTheScreen();
  });
});

describe('the adjustment editor', () => {
  test('saves a negative amount entered with the sign button', async () => {
    await renderApp({ url: '/ledger' });
    await pressButton('Add adjustment');

    await typeText('Amount', '1,25');
    await pressButton('Switch Amount between plus and minus');
    await typeText('Reason', 'Payroll correction');
    await pressButton('Save adjustment');

    expect(screen.getByRole('button', { name: /^Payroll correction, .*−1\.25/ })).toBeOnTheScreen();
  });

  test('previews the chosen balance', async () => {
    const account = buildAccount({ profile: { openingVacation: '3' } });
    await renderApp({ account, url: '/adjustments/add' });

    await selectChoice('Vacation');
    await typeText('Amount', '2');

    expect(screen.getByLabelText('Vacation on 10 Mar: 5.00')).toBeOnTheScreen();
  });

  test('requires a reason', async () => {
    await renderApp({ url: '/adjustments/add?amount=2' });

    await typeText('Reason', '   ');
    await pressButton('Save adjustment');

    expect(screen.getByText('Give a reason, so that you can trace this later.')).toBeOnTheScreen();
  });

  test('saves what the route prefills', async () => {
    const url = '/adjustments/add?date=2027-02-25&balance=vacation&amount=-0.5&reason=Payslip';
    const app = await renderApp({ url });

    await pressButton('Save adjustment');

    expect(app.getServerAccount()).toMatchObject({
      adjustments: [{ date: '2027-02-25', balance: 'vacation', amount: '-0.5', reason: 'Payslip' }],
    });
  });

  test('shows a stored amount unrounded, with the phone’s decimal separator', async () => {
    const adjustment = buildAdjustment({ amount: '-0.714286' });
    await renderApp({
      account: buildAccount({ adjustments: [adjustment] }),
      locale: NORWEGIAN_LOCALE,
      url: `/adjustments/${adjustment.id}/edit`,
    });

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('−0,714286');
  });
});
