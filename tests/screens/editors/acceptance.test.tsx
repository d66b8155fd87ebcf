import { screen } from 'expo-router/testing-library';

import {
  selectChoice,
  openTab,
  pickDate,
  pressButton,
  advanceTimers,
  toggleSwitch,
  typeText,
} from '~/tests/support/actions';
import { buildAccount, buildLeave, buildTrip } from '~/tests/support/builders';
import { renderApp } from '~/tests/support/renderApp';

const AFTER_THE_TRIP = '2027-03-22T12:00:00Z';
const ONE_MINUTE_MS = 60_000;

function buildAccountWithSafeTwo() {
  return buildAccount({
    profile: { openingDaysOff: '10' },
    leaves: [buildLeave({ startDate: '2027-03-15', endDate: '2027-03-22' })],
  });
}

test('acceptance check 1: a 14-day trip with two travel days earns 12 days off', async () => {
  await renderApp({ now: AFTER_THE_TRIP });

  await pressButton('Add trip');
  await pickDate('Leave home', '2027-03-01');
  await selectChoice('14 days');
  await pressButton('Increase Travel days out');
  await pressButton('Increase Travel days back');
  await pressButton('Save trip');

  expect(screen.getByRole('button', { name: 'Days off: 12.00' })).toBeOnTheScreen();
});

test('acceptance check 2: five days of home leave take 12 days off to 7', async () => {
  const trips = [buildTrip({ travelOutDays: 1, travelBackDays: 1 })];
  await renderApp({ account: buildAccount({ trips }), now: AFTER_THE_TRIP });

  await pressButton('Add leave');
  await pickDate('Last day', '2027-03-19');
  await pressButton('Save leave');

  expect(screen.getByRole('button', { name: 'Days off: 7.00' })).toBeOnTheScreen();
  await openTab('Ledger');
  expect(screen.getByRole('button', { name: /^Home leave, .*, −5\.00, / })).toBeOnTheScreen();
});

test('acceptance check 3: a period close credits 2.08 days of vacation', async () => {
  const profile = { vacationPerPeriod: '2.08', closeDayOfMonth: 25, openingDate: '2027-03-01' };
  const app = await renderApp({ account: buildAccount({ profile }), now: '2027-03-24T12:00:00Z' });
  expect(screen.getByRole('button', { name: 'Vacation: 0.00' })).toBeOnTheScreen();

  app.services.clock.setTime('2027-03-26T12:00:00Z');
  await advanceTimers(ONE_MINUTE_MS);

  await pressButton('Vacation: 2.08');
  await pressButton('Previous period');
  expect(
    screen.getByRole('button', { name: /^Period credit, 25 Mar, \+2\.08, / })
  ).toBeOnTheScreen();
});

test('acceptance check 4: 8 days of planned leave make 2 of 10 days safe to cash out', async () => {
  const trips = [buildTrip({ startDate: '2027-03-01', endDate: '2027-03-10' })];
  await renderApp({ account: buildAccount({ trips }) });

  await pressButton('Add leave');
  await pickDate('Last day', '2027-03-18');
  await pressButton('Save leave');

  expect(screen.getByRole('button', { name: 'Days off: 10.00' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Safe to cash out: 2 days')).toBeOnTheScreen();
});

test('acceptance check 5: cashing out 3 days when 2 are safe needs the acknowledgement', async () => {
  await renderApp({ account: buildAccountWithSafeTwo() });

  await pressButton('Cash out');
  await typeText('Days to cash out', '3');
  expect(screen.getByRole('button', { name: 'Save cash-out' })).toBeDisabled();

  await toggleSwitch('I understand');
  await pressButton('Save cash-out');
  expect(screen.getByRole('button', { name: 'Days off: 7.00' })).toBeOnTheScreen();
});

test('acceptance check 6: home leave inside a trip is blocked with a clash message', async () => {
  await renderApp({ account: buildAccount({ trips: [buildTrip()] }) });

  await pressButton('Add leave');
  await pickDate('First day', '2027-03-10');
  await pickDate('Last day', '2027-03-10');

  expect(screen.getByText('Clashes with your trip, 1–14 Mar')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save leave' })).toBeDisabled();
});

test('acceptance check 10: a trip 2 days shorter lowers later balances by twice the rate', async () => {
  const account = buildAccount({
    profile: { accrualRate: '1.5' },
    trips: [buildTrip(), buildTrip({ startDate: '2027-03-20', endDate: '2027-03-21' })],
    leaves: [buildLeave()],
  });
  await renderApp({ account, now: AFTER_THE_TRIP, url: '/ledger' });
  expect(screen.getByRole('button', { name: /^Home leave, .*Days off 16\.00$/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^On board, 20.*Days off 19\.00$/ })).toBeOnTheScreen();

  await pressButton(/^On board, 1–14 Mar/);
  await pickDate('Back home', '2027-03-12');
  await pressButton('Save trip');

  expect(screen.getByRole('button', { name: /^Home leave, .*Days off 13\.00$/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^On board, 20.*Days off 16\.00$/ })).toBeOnTheScreen();
});
