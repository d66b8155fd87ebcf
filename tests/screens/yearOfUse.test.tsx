import { act, screen } from 'expo-router/testing-library';

import { selectChoice, pickDate, pressButton, advanceTimers } from '~/tests/support/actions';
import { setAppState } from '~/tests/support/appState';
import { buildAccount, buildLeave, buildTrip } from '~/tests/support/builders';
import { NORWEGIAN_LOCALE } from '~/tests/support/locales';
import { renderApp } from '~/tests/support/renderApp';
import { TEST_EMAIL } from '~/tests/support/seedSignedInDevice';

const marchTrip = buildTrip({ startDate: '2027-03-01', endDate: '2027-03-14' });
const account = buildAccount({
  trips: [marchTrip, buildTrip({ startDate: '2027-04-05', endDate: '2027-04-18' })],
  leaves: [
    buildLeave({ startDate: '2027-03-15', endDate: '2027-04-04' }),
    buildLeave({ startDate: '2027-04-19', endDate: '2027-05-09' }),
  ],
});

function expectDates(firstDay: string, lastDay: string) {
  expect(
    screen.getByRole('button', { name: new RegExp(`^First day, .*${firstDay}`) })
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: new RegExp(`^Last day, .*${lastDay}`) })
  ).toBeOnTheScreen();
}

describe('after a trip', () => {
  test('Home leads to the crew change that has just passed', async () => {
    const app = await renderApp({ account, now: '2027-03-19T12:00:00Z' });

    await pressButton(/^Didn’t get home on Sun,? 14 Mar/);
    await pressButton('Save new date');

    expect(app.getServerAccount().trips).toContainEqual(
      expect.objectContaining({ id: marchTrip.id, endDate: '2027-03-15' })
    );
  });

  test.each([
    ['on the last day of the trip', '2027-03-14'],
    ['six days later', '2027-03-20'],
  ])('Home does not ask about it %s', async (_, date) => {
    await renderApp({ account, now: `${date}T12:00:00Z` });

    expect(screen.queryByRole('button', { name: /^Didn’t get home/ })).toBeNull();
  });
});

describe('with a planned rota', () => {
  test('new leave is a vacation from the next day of home leave', async () => {
    await renderApp({ account, url: '/leaves/add' });

    expect(screen.getByRole('radio', { name: 'Vacation' })).toBeChecked();
    expectDates('15 Mar', '21 Mar');
  });

  test('a change to home leave suggests the days after the rota', async () => {
    await renderApp({ account, url: '/leaves/add' });

    await selectChoice('Home leave');

    expectDates('10 May', '30 May');
  });

  test('chosen dates survive a change to home leave', async () => {
    await renderApp({ account, url: '/leaves/add' });
    await pickDate('Last day', '2027-03-17');

    await selectChoice('Home leave');

    expectDates('15 Mar', '17 Mar');
  });

  test('sick days during a trip show the days off that they forgo', async () => {
    await renderApp({ account, url: '/activities/add' });

    await selectChoice('3 days');

    expect(screen.getByText(/Making room changes your days off by −3.00/)).toBeOnTheScreen();
  });

  test('leave that is added on a day of home leave is a vacation', async () => {
    await renderApp({ account, url: '/leaves/add?startDate=2027-03-22' });

    expect(screen.getByRole('radio', { name: 'Vacation' })).toBeChecked();
  });

  test('sick days start today', async () => {
    await renderApp({ account, url: '/leaves/add' });

    await pressButton(/^Training, sick or standby/);

    expectDates('10 Mar', '10 Mar');
  });
});

test('Home does not ask to log a day before the first entry', async () => {
  await renderApp({ account, now: '2027-02-27T12:00:00Z' });

  expect(screen.getByText('Counting hasn’t started yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Log today' })).toBeNull();
});

test('the calendar shows the new month when the app resumes in it', async () => {
  const { services } = await renderApp({ account, url: '/calendar' });

  services.clock.setTime('2027-05-12T12:00:00Z');
  await setAppState('active');

  expect(screen.getByRole('button', { name: /12 May.*today/ })).toBeOnTheScreen();
});

test('a form dismisses the snackbar of the previous screen', async () => {
  await renderApp({ account });
  await pressButton('Crew change moved?');
  await pressButton('Save new date');
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();

  await pressButton('Cash out');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('a payslip’s month is capitalised on a Norwegian phone', async () => {
  await renderApp({ account, now: '2027-03-28T12:00:00Z', locale: NORWEGIAN_LOCALE });

  expect(screen.getByText('Check your Mars payslip')).toBeOnTheScreen();
});

test('the source of the opening balances is marked as optional for zeros', async () => {
  await renderApp({ url: '/settings/opening-balances' });

  expect(screen.getByText('You can skip this if both are zero.')).toBeOnTheScreen();
});

describe('a trip that was moved offline and edited on another device', () => {
  async function createConflict(updatedAt: string) {
    const app = await renderApp({ account });
    await act(async () => app.services.connectivity.setOnline(false));
    await pressButton('Crew change moved?');
    await pressButton('Save new date');
    const record = { ...marchTrip, note: 'Via Doha' };
    app.server.writeRecords(TEST_EMAIL, [{ recordType: 'trip', record }], updatedAt);
    await act(async () => app.services.connectivity.setOnline(true));
    await advanceTimers();
    return app;
  }

  test('Home leads to the review', async () => {
    await createConflict('2027-03-11T00:00:00.000Z');

    await pressButton(/^Review 1 change/);

    expect(screen).toHavePathname('/sync/conflicts');
  });

  test.each([
    ['later', '2027-03-11T00:00:00.000Z'],
    ['earlier', '2027-03-09T00:00:00.000Z'],
  ])('the new date can be kept with a note that was written %s', async (_, updatedAt) => {
    const app = await createConflict(updatedAt);
    await pressButton(/^Review 1 change/);

    await pressButton('Use this, with the other’s note');

    expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
    expect(app.getServerAccount().trips).toContainEqual(
      expect.objectContaining({ id: marchTrip.id, endDate: '2027-03-15', note: 'Via Doha' })
    );
  });
});
