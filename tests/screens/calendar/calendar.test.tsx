import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { pressButton, advanceTimers } from '~/tests/support/actions';
import { buildAccount, buildEvent, buildLeave, buildTrip } from '~/tests/support/builders';
import { AMERICAN_LOCALE } from '~/tests/support/locales';
import { renderApp } from '~/tests/support/renderApp';
import { TEST_EMAIL } from '~/tests/support/seedSignedInDevice';

function renderCalendar(records = {}, options = {}) {
  return renderApp({ account: buildAccount(records), url: '/calendar', ...options });
}

function renderDay(date, records = {}) {
  return renderCalendar(records, { url: `/calendar?date=${date}` });
}

function expectDay(name) {
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
}

function expectHeading(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

describe('month', () => {
  it('names each day with its type and marks', async () => {
    await renderCalendar({
      trips: [buildTrip()],
      events: [buildEvent({ startDate: '2027-03-09', endDate: '2027-03-10' })],
    });

    expectDay('Tuesday 9 March, on board, 1 event');
    expectDay('Wednesday 10 March, on board, 1 event, today');
    expectDay('Thursday 25 March, period closes');
  });

  it('totals the days of each type', async () => {
    await renderCalendar({ trips: [buildTrip({ travelOutDays: 1, travelBackDays: 1 })] });

    expect(screen.getByText('12 on board')).toBeOnTheScreen();
    expect(screen.getByText('2 travel')).toBeOnTheScreen();
  });

  it('lists the journey home with the balance after it', async () => {
    await renderCalendar({ trips: [buildTrip({ travelBackDays: 1 })] });

    expect(screen.getByRole('button', { name: /Travel home/ })).toHaveTextContent(
      /Sun 14 Mar · 13.00 days off left/
    );
  });

  it('starts the week on the first weekday of the phone', async () => {
    await renderCalendar({}, { locale: AMERICAN_LOCALE });

    expectDay('Sunday, February 28');
  });

  it('returns to the current month with Today', async () => {
    await renderCalendar();
    await pressButton('Previous month');
    expectHeading('February 2027');

    await pressButton('Today');

    expectHeading('March 2027');
  });

  it('offers a new user to plan a rota', async () => {
    await renderCalendar();

    await pressButton('Plan rota');

    expect(screen).toHavePathname('/rota/plan');
  });

  it('starts an entry added in another month on the first of that month', async () => {
    await renderCalendar();
    await pressButton('Next month');
    await pressButton('Add to calendar');

    await pressButton('Add event');

    expect(screen).toHaveSearchParams({ startDate: '2027-04-01' });
  });
});

describe('year', () => {
  it('totals the days of each type', async () => {
    await renderCalendar({ trips: [buildTrip({ endDate: '2027-04-09' })] });

    await pressButton('Show the year');

    expect(screen.getByText('40 on board')).toBeOnTheScreen();
    expectDay('April 2027, 9 on board');
  });

  it('opens a tapped month', async () => {
    await renderCalendar();
    await pressButton('Show the year');
    await pressButton('Next year');

    await pressButton('August 2028');

    expectHeading('August 2028');
  });
});

describe('holidays', () => {
  const AUGUST = { now: '2027-08-10T12:00:00Z' };
  const DECEMBER = { now: '2027-12-10T12:00:00Z' };
  const UNBUNDLED_YEAR = { now: '2060-03-10T12:00:00Z' };

  it('acceptance check 8: the December calendar for GB shows 25 December as a holiday', async () => {
    await renderCalendar({ profile: { countryCode: 'GB', closeDayOfMonth: 31 } }, DECEMBER);

    expectDay('Saturday 25 December, Christmas Day');
  });

  it('shows a substitute day', async () => {
    await renderCalendar({}, DECEMBER);

    expectDay('Monday 27 December, Christmas Day (observed)');
  });

  it('shows 2 August 2027 in Scotland', async () => {
    await renderCalendar({ profile: { regionCode: 'GB-SCT' } }, AUGUST);

    expectDay('Monday 2 August, Summer Bank Holiday');
    expectDay('Monday 30 August');
  });

  it('shows 30 August 2027 in England', async () => {
    await renderCalendar({ profile: { regionCode: 'GB-ENG' } }, AUGUST);

    expectDay('Monday 2 August');
    expectDay('Monday 30 August, Late Summer Bank Holiday');
  });

  it('asks a user in GB without a region to choose one', async () => {
    await renderCalendar({ profile: { regionCode: null } });

    await pressButton(/Choose your region/);

    expect(screen).toHavePathname('/settings/region');
  });

  it('caches the current and the next year', async () => {
    const { services } = await renderCalendar();

    expect([...services.storage.items.keys()]).toEqual(
      expect.arrayContaining(['holidays:GB::2027', 'holidays:GB::2028'])
    );
  });

  it('reports an unsupported country', async () => {
    await renderCalendar({ profile: { countryCode: 'BV' } });

    expect(screen.getByText('No holiday data for this country')).toBeOnTheScreen();
  });

  it('reports a year that is neither cached nor bundled while offline', async () => {
    await renderCalendar(
      {},
      { ...UNBUNDLED_YEAR, prepare: ({ connectivity }) => connectivity.setOnline(false) }
    );

    expect(screen.getByText('Holidays unavailable offline')).toBeOnTheScreen();
  });

  it('names that year while online', async () => {
    await renderCalendar({}, UNBUNDLED_YEAR);

    expect(screen.getByText('No holiday data for 2060')).toBeOnTheScreen();
  });
});

describe('Day sheet', () => {
  it('shows the effect of a tapped day and the balance after it', async () => {
    await renderCalendar({ profile: { accrualRate: '1.5' }, trips: [buildTrip()] });

    await pressButton('Thursday 4 March, on board');

    expect(screen.getByLabelText('Days off: 6.00')).toBeOnTheScreen();
    expect(screen.getByText('+1.50 this day')).toBeOnTheScreen();
  });

  it('says that a day before the opening payslip is not counted', async () => {
    const profile = { openingFromPayslip: true, openingDate: '2027-03-05' };

    await renderDay('2027-03-04', { profile, trips: [buildTrip()] });

    expect(screen.getByText(/already in your opening payslip/)).toBeOnTheScreen();
  });

  it('opens the month and the sheet of a linked day', async () => {
    await renderDay('2027-06-12');

    expectHeading('Saturday 12 June');
    expect(screen.getByText('June 2027', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('opens again when the same link is followed twice', async () => {
    await renderDay('2027-06-12');
    await pressButton('Close');

    act(() => router.navigate('/calendar?date=2027-06-12'));
    await advanceTimers();

    expectHeading('Saturday 12 June');
  });

  it('ignores a link to a date that does not exist', async () => {
    await renderDay('2027-02-31');

    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });

  it('adds leave from the day', async () => {
    await renderDay('2027-03-16');

    await pressButton('Add leave');

    expect(screen).toHavePathnameWithParams('/leaves/add?startDate=2027-03-16');
  });

  it('opens the editor of an entry', async () => {
    const leave = buildLeave();
    await renderDay('2027-03-16', { leaves: [leave] });

    await pressButton('Edit Home leave, 15–19 Mar');

    expect(screen).toHavePathname(`/leaves/${leave.id}/edit`);
  });

  it('offers to move the crew change of a trip', async () => {
    const trip = buildTrip();
    await renderDay('2027-03-04', { trips: [trip] });

    await pressButton(/Crew change moved/);

    expect(screen).toHavePathname(`/trips/${trip.id}/move`);
  });

  it('deletes an entry', async () => {
    await renderDay('2027-03-04', { trips: [buildTrip()] });

    await pressButton('Delete Trip');
    await advanceTimers();

    expectDay('Thursday 4 March');
  });

  it('restores a deleted entry with Undo', async () => {
    await renderDay('2027-03-04', { trips: [buildTrip()] });
    await pressButton('Delete Trip');
    await advanceTimers();

    await pressButton('Undo');

    expectDay('Thursday 4 March, on board');
  });

  it('reports a deletion that storage refused', async () => {
    const { services } = await renderDay('2027-03-04', { trips: [buildTrip()] });
    services.storage.setWritesFailing(true);

    await pressButton('Delete Trip');
    await advanceTimers();

    expect(screen.getByText(/Couldn’t delete/)).toBeOnTheScreen();
  });

  it('drops an entry that another device deletes while it is open', async () => {
    const trip = buildTrip();
    const { server } = await renderDay('2027-03-04', { trips: [trip] });
    expect(screen.getByRole('button', { name: 'Delete Trip' })).toBeOnTheScreen();

    act(() =>
      server.writeRecords(TEST_EMAIL, [{ recordType: 'trip', record: { ...trip, deleted: true } }])
    );
    await advanceTimers();

    expect(screen.queryByRole('button', { name: 'Delete Trip' })).toBeNull();
  });
});
