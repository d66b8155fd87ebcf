import { screen } from 'expo-router/testing-library';

import { selectChoice, openTab, pressButton, typeText } from '~/tests/support/actions';
import {
  buildAccount,
  buildAdjustment,
  buildCashOut,
  buildLeave,
  buildTrip,
} from '~/tests/support/builders';
import { renderApp } from '~/tests/support/renderApp';

const trip = buildTrip({ startDate: '2027-02-20', endDate: '2027-03-14', travelBackDays: 1 });
const leave = buildLeave({ startDate: '2027-03-15', endDate: '2027-03-30' });
const cashOut = buildCashOut({ date: '2027-02-10', days: '1.5' });
const adjustment = buildAdjustment({
  date: '2027-02-12',
  amount: '0.25',
  reason: 'Fog <b>{{day}}',
});
const account = buildAccount({
  profile: {
    openingDate: '2027-02-01',
    openingDaysOff: '4',
    accrualRate: '1.5',
    vacationPerPeriod: '2.08',
  },
  trips: [trip],
  leaves: [leave],
  cashOuts: [cashOut],
  adjustments: [adjustment],
});

function renderLedger(query = '') {
  return renderApp({ account, url: `/ledger${query}` });
}

function listRowNames() {
  return screen
    .getAllByRole('button', { name: /, (Days off|Vacation) −?\d/ })
    .map((row) => row.props.accessibilityLabel.replace(/\s/g, ' '));
}

describe('rows', () => {
  test('the current period is listed newest first, with workings and planned rows marked', async () => {
    await renderLedger();

    expect(listRowNames()).toEqual([
      'Home leave, 15–25 Mar · 11 days, −11.00, Days off 24.75, planned',
      'On board, 11–13 Mar · 3 days × 1.5, +4.50, Days off 35.75, planned',
      'On board, 26 Feb – 10 Mar · 13 days × 1.5, +19.50, Days off 31.25',
    ]);
  });

  test("an adjustment shows the user's reason as typed", async () => {
    await renderLedger('?period=2027-02-25');

    expect(screen.getByText('Fog <b>{{day}}')).toBeOnTheScreen();
  });

  test('unlogged days appear between the rows', async () => {
    const trips = [buildTrip({ startDate: '2027-03-01', endDate: '2027-03-04' })];
    await renderApp({ account: buildAccount({ trips }), url: '/ledger' });

    expect(screen.getByRole('button', { name: /Not logged/ })).toHaveTextContent(
      /5–10 Mar · 6 days/
    );
  });

  test.each([
    [/^On board, 20–25 Feb/, `/trips/${trip.id}/edit`],
    [/^Home leave/, `/leaves/${leave.id}/edit`],
    [/^Cash-out/, `/cash-outs/${cashOut.id}/edit`],
    [/^Fog/, `/adjustments/${adjustment.id}/edit`],
    [/^Opening balance.*Days off/, '/settings/opening-balances'],
    [/^Period credit, 25 Feb/, '/settings/pay-rules'],
  ])('the row %s opens its source', async (name, expectedPathname) => {
    await renderLedger('?balance=both&period=all');

    await pressButton(name);

    expect(screen).toHavePathname(expectedPathname);
  });

  test('a new adjustment appears after it is saved', async () => {
    await renderLedger('?balance=vacation');

    await pressButton('Add adjustment');
    await typeText(/^Amount/, '1,5');
    await typeText('Reason', 'Long service');
    await pressButton('Save adjustment');

    expect(listRowNames()).toContain('Long service, 10 Mar · Adjustment, +1.50, Vacation 3.58');
  });

  test('the disclaimer is at the foot', async () => {
    await renderLedger();

    expect(screen.getByText(/Your official payslip takes precedence/)).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('the vacation filter keeps the running balance', async () => {
    await renderLedger();

    await selectChoice('Vacation');

    expect(listRowNames()).toEqual(['Period credit, 25 Mar, +2.08, Vacation 4.16, planned']);
  });

  test('the arrow moves to the next period', async () => {
    await renderLedger();

    await pressButton('Next period');

    expect(listRowNames()).toEqual([
      'Home leave, 26–30 Mar · 5 days, −5.00, Days off 19.75, planned',
    ]);
  });

  test('there is no period before the opening', async () => {
    await renderLedger('?period=2027-02-25');

    expect(screen.getByRole('button', { name: 'Previous period' })).toBeDisabled();
  });

  test('the sheet selects a period', async () => {
    await renderLedger();

    await pressButton(/^Pay period/);
    await selectChoice(/26 Jan – 25 Feb/);

    expect(screen.getByRole('button', { name: 'Pay period: 26 Jan – 25 Feb' })).toBeOnTheScreen();
  });

  test('all periods reach back to the opening balance', async () => {
    await renderLedger();

    await pressButton(/^Pay period/);
    await selectChoice(/All periods/);

    expect(listRowNames().at(-1)).toBe('Opening balance, 1 Feb, 4.00, Days off 4.00');
  });

  test('all periods add the future ones on request', async () => {
    await renderLedger('?period=all');

    await pressButton('Show 1 planned period');

    expect(screen.getByRole('button', { name: /^Home leave, 26–30 Mar/ })).toBeOnTheScreen();
  });

  test('an invalid link shows the current period of days off', async () => {
    await renderLedger('?balance=cash&period=soon');

    expect(screen.getByRole('button', { name: 'Pay period: 26 Feb – 25 Mar' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Days off' })).toBeChecked();
  });

  test('a balance card on Home replaces an earlier filter', async () => {
    await renderLedger('?balance=vacation&period=all');

    await openTab('Home');
    await pressButton(/^Days off: /);

    expect(screen.getByRole('button', { name: 'Pay period: 26 Feb – 25 Mar' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Days off' })).toBeChecked();
  });

  test('the shared file has the filtered rows', async () => {
    const { services } = await renderLedger('?balance=vacation');

    await pressButton('Share as a spreadsheet');

    expect(services.fileSharing.sharedFiles[0].content.trim().split('\r\n').slice(1)).toEqual([
      '2027-03-25,Vacation,Period credit,2.08,4.16,,,,Yes,',
    ]);
  });
});

describe('the summary', () => {
  function listSummaryLines() {
    return screen
      .getAllByLabelText(
        /^(Opening balance|Brought forward|Earned|Used|Cashed out|Adjusted|At close|Planned at close|Today): /
      )
      .map((line) => line.props['aria-label'] ?? line.props.accessibilityLabel);
  }

  test('a closed period adds up to its balance at the close', async () => {
    await renderLedger('?period=2027-02-25');

    expect(listSummaryLines()).toEqual([
      'Opening balance: 4.00',
      'Earned: +9.00',
      'Used: 0.00',
      'Cashed out: −1.50',
      'Adjusted: +0.25',
      'At close: 11.75',
    ]);
  });

  test('both balances are summarised side by side', async () => {
    await renderLedger('?balance=both');

    expect(listSummaryLines()).toContain('Planned at close: Days off 24.75, Vacation 4.16');
  });

  test("all periods end at today's balance", async () => {
    await renderLedger('?period=all');

    expect(listSummaryLines()).toContain('Today: 31.25');
  });
});

describe('with nothing to list', () => {
  test('a new account is offered its first trip', async () => {
    await renderApp({ url: '/ledger' });

    await pressButton('Add trip');

    expect(screen).toHavePathname('/trips/add');
  });

  test('an empty period offers all periods', async () => {
    await renderApp({ account: buildAccount({ trips: [trip] }), url: '/ledger?balance=vacation' });

    await pressButton('Show all periods');

    expect(listRowNames()).toEqual(['Opening balance, 1 Jan, 0.00, Vacation 0.00']);
  });
});
