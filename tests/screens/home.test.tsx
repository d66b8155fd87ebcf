import { screen } from 'expo-router/testing-library';

import { pressButton } from '~/tests/support/actions';
import { buildAccount, buildActivity, buildLeave, buildTrip } from '~/tests/support/builders';
import { NORWEGIAN_LOCALE } from '~/tests/support/locales';
import { renderApp } from '~/tests/support/renderApp';

const travelDays = { travelOutDays: 1, travelBackDays: 1 };
const marchTrip = buildTrip({ startDate: '2027-03-01', endDate: '2027-03-14', ...travelDays });
const aprilTrip = buildTrip({ startDate: '2027-04-01', endDate: '2027-04-14', ...travelDays });
const account = buildAccount({
  profile: { openingDate: '2027-02-28', openingVacation: '6', vacationPerPeriod: '2.08' },
  trips: [marchTrip, aprilTrip],
  leaves: [
    buildLeave({ startDate: '2027-03-15', endDate: '2027-03-21' }),
    buildLeave({ startDate: '2027-03-25', endDate: '2027-03-28', kind: 'vacation' }),
    buildLeave({ startDate: '2027-04-15', endDate: '2027-04-28' }),
  ],
  activities: [buildActivity({ startDate: '2027-03-22', endDate: '2027-03-24' })],
});

function renderHomeOn(date: string) {
  return renderApp({ account, now: `${date}T12:00:00Z` });
}

describe('the rota', () => {
  test.each([
    ['2027-03-01', /Travelling out.*Day 1 of 14.*Home in 13 days/],
    ['2027-03-13', /On board.*Day 13 of 14.*Home tomorrow/],
    ['2027-03-14', /Travelling home.*Day 14 of 14.*Home today/],
    ['2027-03-16', /Home leave.*Day 2 of 14.*Next trip in 16 days.*Away 1–14 Apr/],
    ['2027-03-22', /Training.*Day 8 of 14 ashore/],
    ['2027-03-28', /Vacation.*Day 14 of 14/],
    ['2027-03-31', /Today isn’t logged.*Next trip tomorrow/],
    ['2027-04-25', /3 more days ashore.*No next trip planned yet/],
    ['2027-05-10', /Today isn’t logged.*Where are you today\?/],
  ])('on %s it reads %s', async (date, expectedText) => {
    await renderHomeOn(date);

    expect(screen.getByHintText('Opens today in the calendar')).toHaveTextContent(expectedText);
  });

  test.each([
    ['the trip in progress', '2027-03-10', marchTrip],
    ['the next trip', '2027-03-16', aprilTrip],
  ])('"Crew change moved" opens %s', async (_, date, trip) => {
    await renderHomeOn(date);

    await pressButton('Crew change moved?');

    expect(screen).toHavePathname(`/trips/${trip.id}/move`);
  });

  test('a trip of travel days only starts with travelling out', async () => {
    const trips = [buildTrip({ startDate: '2027-03-10', endDate: '2027-03-11', ...travelDays })];
    await renderApp({ account: buildAccount({ trips }), now: '2027-03-10T12:00:00Z' });

    expect(screen.getByText('Travelling out')).toBeOnTheScreen();
  });

  test('an unlogged day leads to the calendar', async () => {
    await renderHomeOn('2027-05-10');

    await pressButton('Log today');

    expect(screen).toHavePathname('/calendar');
  });
});

describe('the balances', () => {
  test.each([
    ['Days off: 9.00', '5.00 at close'],
    ['Vacation: 6.00', '7.08 at close'],
  ])('the card "%s" also shows "%s"', async (name, expectedText) => {
    await renderHomeOn('2027-03-10');

    expect(screen.getByRole('button', { name })).toHaveTextContent(expectedText, { exact: false });
  });

  test("figures use the phone's separators", async () => {
    const profile = { openingDaysOff: '-1234.555' };
    await renderApp({ account: buildAccount({ profile }), locale: NORWEGIAN_LOCALE });

    expect(screen.getByRole('button', { name: 'Days off: −1 234,56' })).toBeOnTheScreen();
  });

  test("today is the date in the profile's time zone", async () => {
    const profile = { ...account.profile, timeZone: 'Pacific/Kiritimati' };
    await renderApp({ account: { ...account, profile }, now: '2027-03-10T12:00:00Z' });

    expect(screen.getByRole('button', { name: 'Days off: 10.00' })).toBeOnTheScreen();
  });

  test('a card opens the ledger of its balance', async () => {
    await renderHomeOn('2027-03-10');

    await pressButton('Vacation: 6.00');

    expect(screen.getByRole('radio', { name: 'Vacation' })).toBeChecked();
  });

  test('the next close has its date and distance', async () => {
    await renderHomeOn('2027-03-10');

    expect(screen.getByRole('button', { name: /Period closes Thu 25 Mar/ })).toHaveTextContent(
      /In 15 days/
    );
  });
});

describe('safe to cash out', () => {
  test('names the close that limits it', async () => {
    await renderHomeOn('2027-03-10');

    expect(screen.getByLabelText('Safe to cash out: 3 days')).toBeOnTheScreen();
    expect(screen.getByText('Limited by the 25 May close')).toBeOnTheScreen();
  });

  test('says when the plan ends on a trip', async () => {
    await renderApp({ account: buildAccount({ trips: [marchTrip] }) });

    expect(screen.getByText('No leave is planned after your last trip.')).toBeOnTheScreen();
  });

  test('says when the balance would dip between closes', async () => {
    await renderApp({
      account: buildAccount({
        profile: { openingDaysOff: '10' },
        leaves: [buildLeave({ startDate: '2027-03-11', endDate: '2027-03-14' })],
        trips: [buildTrip({ startDate: '2027-03-15', endDate: '2027-03-25' })],
      }),
    });

    expect(screen.getByText(/Cash it all out and you dip to −4\.00 on 14 Mar/)).toBeOnTheScreen();
  });
});

describe.each([
  ['an empty account', buildAccount()],
  ['an account with a rota', account],
])('in %s', (_, testAccount) => {
  test.each([
    ['Plan rota', '/rota/plan'],
    ['Add trip', '/trips/add'],
    ['Add leave', '/leaves/add'],
    ['Cash out', '/cash-outs/add'],
  ])('"%s" opens %s', async (name, expectedPathname) => {
    await renderApp({ account: testAccount });

    await pressButton(name);

    expect(screen).toHavePathname(expectedPathname);
  });
});
