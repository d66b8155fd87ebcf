import { screen } from 'expo-router/testing-library';

import { selectChoice, pickDate, pressButton, typeText } from '~/tests/support/actions';
import { buildAccount, buildActivity, buildLeave, buildTrip } from '~/tests/support/builders';
import { renderApp } from '~/tests/support/renderApp';

describe('the trip editor', () => {
  test('opens on the day after the last record, repeating the last trip', async () => {
    const trips = [buildTrip({ startDate: '2027-02-20', travelOutDays: 1, travelBackDays: 1 })];
    await renderApp({
      account: buildAccount({ trips, leaves: [buildLeave()] }),
      url: '/trips/add',
    });

    expect(screen.getByRole('button', { name: 'Leave home, Sat 20 Mar' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '23, as before' })).toBeChecked();
    expect(screen.getByRole('img', { name: /21 days on board/ })).toBeOnTheScreen();
  });

  test('takes its dates from the route', async () => {
    await renderApp({ url: '/trips/add?startDate=2027-04-01&endDate=2027-04-09' });

    expect(screen.getByRole('button', { name: 'Leave home, Thu 1 Apr' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Back home, Fri 9 Apr' })).toBeOnTheScreen();
  });

  test('previews the days earned for a chosen length', async () => {
    const profile = { accrualRate: '1.5', openingDaysOff: '2' };
    await renderApp({ account: buildAccount({ profile }), url: '/trips/add' });

    await selectChoice('21 days');

    expect(screen.getByLabelText('Earns: +31.50')).toBeOnTheScreen();
    expect(screen.getByLabelText('Days off on 30 Mar: 33.50')).toBeOnTheScreen();
  });

  test.each([
    ['2027-03-09', 'The last day can’t be before the first day.'],
    ['2028-03-10', 'One entry can cover at most 366 days.'],
    ['2100-01-01', 'Choose a date from 2000 to 2099.'],
  ])('blocks the end date %s with its cause', async (endDate, message) => {
    await renderApp({ url: '/trips/add' });

    await pickDate('Back home', endDate);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save trip' })).toBeDisabled();
  });

  test('blocks more travel days than the trip has', async () => {
    await renderApp({ url: '/trips/add?startDate=2027-04-01&endDate=2027-04-01' });

    await pressButton('Increase Travel days back');
    await pressButton('Increase Travel days out');

    expect(screen.getByText('There are more travel days than days in the trip.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save trip' })).toBeDisabled();
  });

  test('counts only the days after the opening payslip, and says so', async () => {
    const profile = { openingFromPayslip: true, openingDate: '2027-02-25' };
    await renderApp({ account: buildAccount({ profile }), url: '/trips/add?startDate=2027-02-20' });

    expect(screen.getByText(/25 Feb payslip, so only the days after it/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Earns: +8.00')).toBeOnTheScreen();
  });

  test('says when an early trip adds vacation credits', async () => {
    const profile = { vacationPerPeriod: '2.08', openingDate: '2027-03-10' };
    await renderApp({ account: buildAccount({ profile }), url: '/trips/add?startDate=2027-01-04' });

    expect(screen.getByText(/add 4\.16 to your vacation/)).toBeOnTheScreen();
  });

  test('leads to Crew change moved', async () => {
    const trip = buildTrip();
    await renderApp({ account: buildAccount({ trips: [trip] }), url: `/trips/${trip.id}/edit` });

    await pressButton(/^Crew change moved/);

    expect(screen).toHavePathname(`/trips/${trip.id}/move`);
  });

  test('asks before Crew change moved discards an edit', async () => {
    const trip = buildTrip();
    await renderApp({ account: buildAccount({ trips: [trip] }), url: `/trips/${trip.id}/edit` });
    await typeText('Note', 'Fog');

    await pressButton(/^Crew change moved/);

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the leave editor', () => {
  test('warns about a close below zero and still saves', async () => {
    const account = buildAccount({ profile: { openingDaysOff: '4' } });
    const app = await renderApp({ account, url: '/leaves/add' });
    expect(screen.getByText(/^Days off would be −3\.00 at the 25 Mar close/)).toBeOnTheScreen();

    await pressButton('Save leave');

    expect(app.getServerAccount()).toMatchObject({ leaves: [{ kind: 'home' }] });
  });

  test('previews a vacation against the vacation balance only', async () => {
    const account = buildAccount({ profile: { openingDaysOff: '-5', openingVacation: '10' } });
    await renderApp({ account, url: '/leaves/add' });

    await selectChoice('Vacation');

    expect(screen.getByLabelText('Vacation on 16 Mar: 3.00')).toBeOnTheScreen();
    expect(screen.queryByText('This goes below zero')).toBeNull();
  });

  test('hands its dates and note to the activity editor', async () => {
    const app = await renderApp({ url: '/leaves/add' });
    await pickDate('Last day', '2027-03-12');
    await typeText('Note', 'Flu');

    await pressButton(/^Training, sick or standby/);
    await selectChoice('Sick');
    await pressButton('Save days');

    expect(app.getServerAccount()).toMatchObject({
      leaves: [],
      activities: [{ kind: 'sick', startDate: '2027-03-10', endDate: '2027-03-12', note: 'Flu' }],
    });
  });
});

describe('the activity editor', () => {
  test('preselects the effect last used for the chosen kind', async () => {
    const activities = [buildActivity({ kind: 'standby', effect: 'earns' })];
    await renderApp({ account: buildAccount({ activities }), url: '/activities/add' });

    await selectChoice('Standby');

    expect(screen.getByRole('radio', { name: 'Earn leave' })).toBeChecked();
  });

  test('previews the chosen effect', async () => {
    await renderApp({ url: '/activities/add' });

    await selectChoice('3 days');
    await selectChoice('Use leave');

    expect(screen.getByLabelText('Uses: −3.00')).toBeOnTheScreen();
  });
});

describe('making room', () => {
  const COURSE_URL = '/activities/add?startDate=2027-03-16&endDate=2027-03-17';

  test('splits home leave around a course', async () => {
    const account = buildAccount({ leaves: [buildLeave()] });
    const app = await renderApp({ account, url: COURSE_URL });
    expect(screen.getByText('Becomes 15 Mar and 18–19 Mar')).toBeOnTheScreen();

    await pressButton('Split it and save');

    expect(app.getServerAccount()).toMatchObject({
      activities: [{ startDate: '2027-03-16', endDate: '2027-03-17' }],
      leaves: [
        { startDate: '2027-03-15', endDate: '2027-03-15' },
        { startDate: '2027-03-18', endDate: '2027-03-19' },
      ],
    });
  });

  test('is undone in one tap', async () => {
    const account = buildAccount({ leaves: [buildLeave()] });
    const app = await renderApp({ account, url: COURSE_URL });
    await pressButton('Split it and save');

    await pressButton('Undo');

    expect(app.getServerAccount()).toMatchObject({
      activities: [{ deleted: true }],
      leaves: [{ endDate: '2027-03-19', deleted: false }, { deleted: true }],
    });
  });

  test('shortens the leave that a longer trip runs into', async () => {
    const trip = buildTrip();
    const account = buildAccount({ trips: [trip], leaves: [buildLeave()] });
    const app = await renderApp({ account, url: `/trips/${trip.id}/edit` });

    await pickDate('Back home', '2027-03-16');
    await pressButton('Shorten it and save');

    expect(app.getServerAccount()).toMatchObject({
      trips: [{ endDate: '2027-03-16' }],
      leaves: [{ startDate: '2027-03-17' }],
    });
  });

  test('names each of several clashing entries', async () => {
    const account = buildAccount({ trips: [buildTrip()], leaves: [buildLeave()] });
    await renderApp({ account, url: '/activities/add?startDate=2027-03-14&endDate=2027-03-19' });

    expect(screen.getByText('Trip, 1–14 Mar')).toBeOnTheScreen();
    expect(screen.getByText('Home leave, 15–19 Mar')).toBeOnTheScreen();
  });

  test('refuses to replace an entry whose note would be lost', async () => {
    const account = buildAccount({ leaves: [buildLeave({ note: 'a'.repeat(500) })] });
    const app = await renderApp({
      account,
      url: '/trips/add?startDate=2027-03-10&endDate=2027-03-23',
    });
    await typeText('Note', 'Relief trip');

    await pressButton('Replace it and save');

    expect(
      screen.getByText(/no room to keep the note from Home leave, 15–19 Mar/)
    ).toBeOnTheScreen();
    expect(app.getServerAccount()).toMatchObject({ trips: [], leaves: [{ deleted: false }] });
  });
});
