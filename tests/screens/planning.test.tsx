import { act, fireEvent, screen } from 'expo-router/testing-library';

import {
  selectChoice,
  pickDate,
  pressButton,
  advanceTimers,
  typeText,
} from '~/tests/support/actions';
import {
  buildAccount,
  buildActivity,
  buildCashOut,
  buildLeave,
  buildTrip,
} from '~/tests/support/builders';
import { renderApp } from '~/tests/support/renderApp';
import { TEST_EMAIL } from '~/tests/support/seedSignedInDevice';
import { launchSignedInDevice } from '~/tests/support/testDevice';

const FIRST_DAY = 'Leave home for the first trip';

const trip = buildTrip();
const leave = buildLeave({ endDate: '2027-04-04' });
const nextTrip = buildTrip({ startDate: '2027-04-05', endDate: '2027-04-18' });
const nextLeave = buildLeave({ startDate: '2027-04-19', endDate: '2027-05-09' });

/** Two 2/3 cycles at rate 1.5. Today, 10 March, is on the first trip. */
function buildRotaAccount(overrides = {}) {
  return buildAccount({
    profile: { accrualRate: '1.5' },
    trips: [trip, nextTrip],
    leaves: [leave, nextLeave],
    ...overrides,
  });
}

/** Formats the records that are not tombstones as "start end", in date order. */
function listDates(records) {
  return records
    .filter((record) => !record.deleted)
    .map((record) => `${record.startDate} ${record.endDate}`)
    .sort();
}

async function setOnline(app, isOnline) {
  act(() => app.services.connectivity.setOnline(isOnline));
  await advanceTimers(2000);
}

describe('Plan rota', () => {
  test('plans a year with travel days in five taps from Home', async () => {
    const app = await renderApp();

    await pressButton('Plan rota');
    await selectChoice('2/3');
    await pressButton('Increase Travel days out');
    await pressButton('Increase Travel days back');
    await pressButton('Save rota');

    const trips = listDates(app.getServerAccount().trips);
    expect(trips).toHaveLength(11);
    expect(trips[0]).toBe('2027-03-10 2027-03-25');
    expect(screen).toHavePathname('/');
  });

  test('previews the calendar, each cycle and the lowest balance', async () => {
    await renderApp({ url: '/rota/plan?preset=2/3' });

    expect(screen.getByLabelText('March 2027, 14 on board, 8 home')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Cycle 2, 14 Apr – 18 May, change −7.00, balance −14.00')
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Lowest, 28 Mar 2028: −77.00')).toBeOnTheScreen();
  });

  test('gives the break-even rate of a plan that goes below zero', async () => {
    await renderApp({ url: '/rota/plan?preset=2/3' });

    expect(screen.getByText(/breaks even at 1\.5 days off/)).toBeOnTheScreen();
  });

  test('counts the days already served when the first day is in the past', async () => {
    await renderApp();

    await pressButton('Plan rota');
    await pickDate(FIRST_DAY, '2027-03-01');
    await pressButton('Save rota');

    expect(screen.getByRole('button', { name: 'Days off: 10.00' })).toBeOnTheScreen();
  });

  test('says that days before the opening payslip are not counted', async () => {
    const profile = { openingDate: '2027-02-25', openingFromPayslip: true };
    await renderApp({ account: buildAccount({ profile }), url: '/rota/plan' });

    await pickDate(FIRST_DAY, '2027-02-20');

    expect(screen.getByText('Partly on your payslip')).toBeOnTheScreen();
  });

  test('saves a custom pattern with travel taken from the days on', async () => {
    const app = await renderApp({ url: '/rota/plan' });

    await selectChoice('Custom');
    await typeText('Days on', '10');
    await typeText('Days off', ' 5 ');
    await pressButton('Increase Travel days out');
    await selectChoice('My days on');
    await pressButton('Save rota');

    expect(listDates(app.getServerAccount().leaves)[0]).toBe('2027-03-20 2027-03-24');
  });

  test('starts with the custom pattern that Setup passes', async () => {
    await renderApp({ url: '/rota/plan?daysOn=10&daysOff=5' });

    expect(screen.getByText('Each cycle is 10 days away, then 5 days at home.')).toBeOnTheScreen();
  });

  test('explains an invalid number of days', async () => {
    await renderApp({ url: '/rota/plan' });

    await selectChoice('Custom');
    await typeText('Days on', '0');

    expect(screen.getByText('Enter from 1 to 360 days.')).toBeOnTheScreen();
  });

  test('disables Save when travel uses up the days off', async () => {
    await renderApp({ url: '/rota/plan' });

    await selectChoice('Custom');
    await typeText('Days off', '1');
    await pressButton('Increase Travel days out');

    expect(screen.getByText('The travel days use up all your days off.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save rota' })).toBeDisabled();
  });

  test('continues the logged rota by default', async () => {
    const app = await renderApp({ account: buildRotaAccount(), url: '/rota/plan' });

    await pressButton('Save rota');

    expect(listDates(app.getServerAccount().trips).slice(2, 4)).toEqual([
      '2027-05-10 2027-05-23',
      '2027-06-14 2027-06-27',
    ]);
  });

  test('replaces trips from the first day when asked to', async () => {
    const app = await renderApp({ account: buildRotaAccount(), url: '/rota/plan' });

    await pickDate(FIRST_DAY, '2027-04-01');
    await selectChoice(/^Replace trips and home leave/);
    await pressButton('Save rota');

    expect(listDates(app.getServerAccount().trips).slice(0, 3)).toEqual([
      '2027-03-01 2027-03-14',
      '2027-04-01 2027-04-14',
      '2027-05-06 2027-05-19',
    ]);
  });

  test('undoes a synced plan in one tap', async () => {
    const app = await renderApp();
    await pressButton('Plan rota');
    await pressButton('Save rota');
    expect(listDates(app.getServerAccount().trips)).toHaveLength(14);

    await pressButton('Undo');

    expect(listDates(app.getServerAccount().trips)).toEqual([]);
    expect(listDates(app.getServerAccount().leaves)).toEqual([]);
  });

  test('a plan saved offline reaches a second device after reconnecting', async () => {
    const app = await renderApp();
    const secondDevice = await act(() => launchSignedInDevice(app.server));
    await setOnline(app, false);
    await pressButton('Plan rota');
    await pressButton('Save rota');
    expect(secondDevice.getTrips()).toEqual([]);

    await setOnline(app, true);

    expect(secondDevice.getTrips()).toHaveLength(14);
  });

  test('a double tap on Save plans once', async () => {
    const app = await renderApp({ url: '/rota/plan' });

    fireEvent.press(screen.getByRole('button', { name: 'Save rota' }));
    await pressButton('Save rota');

    expect(listDates(app.getServerAccount().trips)).toHaveLength(14);
  });

  test('a failed save keeps the form and says so', async () => {
    const app = await renderApp({ url: '/rota/plan' });
    app.services.storage.setWritesFailing(true);

    await pressButton('Save rota');

    expect(screen.getByText(/^Couldn’t save to this phone/)).toBeOnTheScreen();
    expect(screen).toHavePathname('/rota/plan');
  });

  test('asks before discarding a changed plan', async () => {
    await renderApp();
    await pressButton('Plan rota');
    await selectChoice('4/4');

    await pressButton('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Crew change moved', () => {
  const url = `/trips/${trip.id}/move`;

  test('absorbs a two-day delay in three taps from Home', async () => {
    const app = await renderApp({ account: buildRotaAccount() });

    await pressButton('Crew change moved?');
    await pressButton('One day later');
    await pressButton('Save new date');

    expect(listDates(app.getServerAccount().trips)[0]).toBe('2027-03-01 2027-03-16');
    expect(listDates(app.getServerAccount().leaves)[0]).toBe('2027-03-17 2027-04-04');
  });

  test('shifts the whole rota by two days in four taps from Home', async () => {
    const app = await renderApp({ account: buildRotaAccount() });

    await pressButton('Crew change moved?');
    await pressButton('One day later');
    await selectChoice(/^My whole rota moves/);
    await pressButton('Save new date');

    expect(listDates(app.getServerAccount().trips)[1]).toBe('2027-04-07 2027-04-20');
  });

  test('shows the effect on the balance before saving', async () => {
    await renderApp({ account: buildRotaAccount(), url });

    await pickDate('New day back home', '2027-03-16');

    expect(screen.getByLabelText('Effect: +5.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Days off on 4 Apr: 5.00')).toBeOnTheScreen();
  });

  test('leaves a cash-out on a day that the leave moves onto out of the effect', async () => {
    const cashOuts = [buildCashOut({ date: '2027-04-05', days: '5' })];
    await renderApp({ account: buildRotaAccount({ cashOuts }), url });

    await selectChoice(/^My whole rota moves/);

    expect(screen.getByLabelText('Effect: +1.50')).toBeOnTheScreen();
  });

  test('leaves the following leave out of the effect when the trip fills an unlogged day', async () => {
    const leaves = [{ ...leave, startDate: '2027-03-16' }];
    await renderApp({ account: buildRotaAccount({ leaves }), url });

    expect(screen.getByLabelText('Effect: +1.50')).toBeOnTheScreen();
  });

  test('keeps the chosen date when another device moves the same crew change', async () => {
    const app = await renderApp({ account: buildRotaAccount({ leaves: [] }), url });
    await pickDate('New day back home', '2027-03-17');
    app.server.writeRecords(TEST_EMAIL, [
      { recordType: 'trip', record: { ...trip, endDate: '2027-03-16' } },
    ]);
    await advanceTimers(2000);

    await pressButton('Save new date');

    expect(listDates(app.getServerAccount().trips)[0]).toBe('2027-03-01 2027-03-17');
  });

  test('starts with the outbound crew change of a trip that has not begun', async () => {
    await renderApp({ account: buildRotaAccount(), url: `/trips/${nextTrip.id}/move` });

    expect(screen.getByRole('radio', { name: 'Going out' })).toBeChecked();
  });

  test('says that days before the opening payslip are not counted', async () => {
    const profile = { openingDate: '2027-03-05', openingFromPayslip: true };
    await renderApp({ account: buildRotaAccount({ profile }), url });

    expect(screen.getByText('Partly on your payslip')).toBeOnTheScreen();
  });

  test('steps from one day later straight to one day earlier', async () => {
    await renderApp({ account: buildRotaAccount(), url });

    await pressButton('One day earlier');

    expect(screen.getByText('1 day earlier')).toBeOnTheScreen();
  });

  test('blocks a move onto a course and names it', async () => {
    const course = buildActivity({ startDate: '2027-03-15', endDate: '2027-03-17' });
    await renderApp({ account: buildRotaAccount({ leaves: [], activities: [course] }), url });

    expect(screen.getByText(/^Clashes with your training.*15–17 Mar/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save new date' })).toBeDisabled();
  });

  test('leads from a clash to the entry that blocks the move', async () => {
    const course = buildActivity({ startDate: '2027-03-15', endDate: '2027-03-17' });
    await renderApp({ account: buildRotaAccount({ leaves: [], activities: [course] }), url });

    await pressButton('Edit that entry');

    expect(screen).toHavePathname(`/activities/${course.id}/edit`);
  });

  test('a move made offline can be undone after it has synced', async () => {
    const app = await renderApp({ account: buildRotaAccount() });
    await setOnline(app, false);
    await pressButton('Crew change moved?');
    await pressButton('Save new date');
    await setOnline(app, true);
    expect(listDates(app.getServerAccount().trips)[0]).toBe('2027-03-01 2027-03-15');

    await pressButton('Undo');

    expect(listDates(app.getServerAccount().trips)[0]).toBe('2027-03-01 2027-03-14');
    expect(listDates(app.getServerAccount().leaves)[0]).toBe('2027-03-15 2027-04-04');
  });

  test('says so when another device deletes the trip', async () => {
    const app = await renderApp({ account: buildRotaAccount(), url });

    app.server.writeRecords(TEST_EMAIL, [
      { recordType: 'trip', record: { ...trip, deleted: true } },
    ]);
    await advanceTimers(2000);

    expect(screen.getByText('This entry is gone')).toBeOnTheScreen();
  });
});

describe('Needs attention', () => {
  const accountWithGap = buildRotaAccount({ leaves: [nextLeave] });

  test('is absent when nothing applies', async () => {
    await renderApp({ account: buildRotaAccount() });

    expect(screen.queryByText('Needs attention')).toBeNull();
  });

  test('fills unlogged days as home leave in one tap', async () => {
    const app = await renderApp({ account: accountWithGap });
    expect(screen.getByText('21 days aren’t logged')).toBeOnTheScreen();

    await pressButton('Fill as home leave');

    expect(listDates(app.getServerAccount().leaves)[0]).toBe('2027-03-15 2027-04-04');
    expect(screen.queryByText('Needs attention')).toBeNull();
  });

  test('a double tap fills the days once', async () => {
    const app = await renderApp({ account: accountWithGap });

    fireEvent.press(screen.getByRole('button', { name: 'Fill as home leave' }));
    await pressButton('Fill as home leave');

    expect(listDates(app.getServerAccount().leaves)).toHaveLength(2);
  });

  test('undo brings the unlogged days back', async () => {
    await renderApp({ account: accountWithGap });
    await pressButton('Fill as home leave');

    await pressButton('Undo');

    expect(screen.getByText('21 days aren’t logged')).toBeOnTheScreen();
  });

  test('reports a fill that could not be saved', async () => {
    const app = await renderApp({ account: accountWithGap });
    app.services.storage.setWritesFailing(true);

    await pressButton('Fill as home leave');

    expect(screen.getByText(/^Couldn’t save to this phone/)).toBeOnTheScreen();
  });

  test('an overlap from sync opens its day in the calendar', async () => {
    await renderApp({ account: buildRotaAccount({ activities: [buildActivity()] }) });

    await pressButton(/^Two entries overlap/);

    expect(screen).toHavePathname('/calendar');
    expect(screen.getByRole('heading', { name: /Monday 22 March/ })).toBeOnTheScreen();
  });

  test('names the first close below zero', async () => {
    await renderApp({ account: buildRotaAccount({ profile: { accrualRate: '0.5' } }) });

    expect(screen.getByText('−4.00 at the 25 Mar close')).toBeOnTheScreen();
  });

  test('a plan that ends on a trip leads to Plan rota', async () => {
    await renderApp({ account: buildRotaAccount({ leaves: [leave] }) });

    await pressButton(/^No leave after your last trip/);

    expect(screen).toHavePathname('/rota/plan');
  });
});
