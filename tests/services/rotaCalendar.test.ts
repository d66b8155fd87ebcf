import ICAL from 'ical.js';

import { buildRotaCalendar } from '~/services/export/rotaCalendar';
import {
  buildAccount,
  buildActivity,
  buildAdjustment,
  buildCashOut,
  buildEvent,
  buildLeave,
  buildTrip,
} from '~/tests/support/builders';

function buildCalendar(accountFields) {
  return buildRotaCalendar(
    buildAccount(accountFields),
    'Europe/London',
    Date.parse('2027-03-10T12:00Z')
  );
}

function parseEvents(accountFields) {
  const calendar = new ICAL.Component(ICAL.parse(buildCalendar(accountFields)));
  return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
}

function getAllDayRange(event) {
  const lastDay = event.endDate.clone().adjust(-1, 0, 0, 0);
  return [event.summary, event.startDate.toString(), lastDay.toString()];
}

function getTimedRange(eventFields) {
  const [event] = parseEvents({ events: [buildEvent({ allDay: false, ...eventFields })] });
  return [event.startDate.toString(), event.endDate.toString()];
}

test('an independent parser reads the first and last day of each range', () => {
  const events = parseEvents({
    trips: [buildTrip({ startDate: '2027-03-09', endDate: '2027-03-31', travelBackDays: 1 })],
    leaves: [
      buildLeave({ startDate: '2027-12-20', endDate: '2027-12-31' }),
      buildLeave({ kind: 'vacation', startDate: '2028-02-20', endDate: '2028-02-28' }),
    ],
    activities: [buildActivity({ startDate: '2027-04-04', endDate: '2027-04-04' })],
    events: [buildEvent({ title: 'Wedding', startDate: '2027-10-30', endDate: '2027-10-31' })],
  });

  expect(events.map(getAllDayRange)).toEqual([
    ['Offshore', '2027-03-09', '2027-03-31'],
    ['Training', '2027-04-04', '2027-04-04'],
    ['Home leave', '2027-12-20', '2027-12-31'],
    ['Vacation', '2028-02-20', '2028-02-28'],
    ['Wedding', '2027-10-30', '2027-10-31'],
  ]);
});

test("a trip's description has its travel days and note", () => {
  const trips = [buildTrip({ travelOutDays: 1, travelBackDays: 2, note: 'Brent Charlie' })];

  expect(parseEvents({ trips })[0].description).toBe(
    'Travelling out on the first day.\nTravelling home on the last 2 days.\nBrent Charlie'
  );
});

test("a timed event starts in the profile's time zone and lasts an hour", () => {
  const range = getTimedRange({ startDate: '2027-07-01', endDate: '2027-07-01', time: '10:30' });

  expect(range).toEqual(['2027-07-01T09:30:00Z', '2027-07-01T10:30:00Z']);
});

test('a late event does not extend into the next day', () => {
  expect(getTimedRange({ time: '23:59' })).toEqual([
    '2027-03-20T23:59:00Z',
    '2027-03-20T23:59:59Z',
  ]);
});

test('a timed event of several days lasts through its last day', () => {
  expect(getTimedRange({ endDate: '2027-03-22', time: '10:30' })).toEqual([
    '2027-03-20T10:30:00Z',
    '2027-03-22T23:59:59Z',
  ]);
});

describe('after a trip is edited', () => {
  const trip = buildTrip();
  const editedTrip = { ...trip, endDate: '2027-03-16', updatedAt: '2027-03-09T00:00:00.000Z' };
  const [before] = parseEvents({ trips: [trip] });
  const [after] = parseEvents({ trips: [editedTrip] });

  test('its UID is the same', () => {
    expect([before.uid, after.uid]).toEqual([`${trip.id}@shoredays`, `${trip.id}@shoredays`]);
  });

  test('its SEQUENCE is higher', () => {
    expect(after.sequence).toBeGreaterThan(before.sequence);
  });
});

test('long text with separators and emoji is read back unchanged', () => {
  const note = 'Kurs, Ålesund; "A" \\n 🚢\n'.repeat(20).trim();

  expect(parseEvents({ events: [buildEvent({ note })] })[0].description).toBe(note);
});

test('a line break in a title cannot start a new property', () => {
  const calendar = buildCalendar({ events: [buildEvent({ title: 'A\rURL:x\r\nEND:VEVENT' })] });

  expect(calendar).toContain('SUMMARY:A\\nURL:x\\nEND:VEVENT\r\n');
});

test('balances, cash-outs and adjustments leave no trace', () => {
  const trips = [buildTrip()];

  const calendar = buildCalendar({
    trips,
    profile: { openingDaysOff: '25.5', accrualRate: '1.5' },
    cashOuts: [buildCashOut()],
    adjustments: [buildAdjustment()],
  });

  expect(calendar).toBe(buildCalendar({ trips }));
});

test('an empty account gives a calendar without events', () => {
  expect(parseEvents({})).toEqual([]);
});
