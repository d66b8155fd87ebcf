import { buildTestLedger, formatRange, toRange } from './support';

import { toAmount } from '~/domain/amounts';
import { listAgendaItems } from '~/domain/calendar/agenda';
import { getDayDetails } from '~/domain/calendar/dayDetails';
import { eventFormSchema, listEvents, listReminderOffsets } from '~/domain/calendar/events';
import { toDayNumber } from '~/domain/dates';
import { buildCashOut, buildEvent, buildLeave, buildTrip } from '~/tests/support/builders';

const MARCH = toRange('2027-03-01', '2027-03-31');

function getDetails(records, date) {
  return getDayDetails(buildTestLedger(records), [], toDayNumber(date));
}

describe('listAgendaItems', () => {
  it('orders the items of a month by start day', () => {
    const ledger = buildTestLedger({
      trips: [buildTrip({ startDate: '2027-02-20' })],
      events: [buildEvent({ startDate: '2027-03-30', endDate: '2027-04-02' })],
      cashOuts: [buildCashOut(), buildCashOut({ date: '2027-04-01' })],
    });
    const holidays = [{ date: '2027-03-26', name: 'Good Friday', localName: 'Langfredag' }];

    const items = listAgendaItems(ledger, holidays, MARCH);

    expect(items.map((item) => `${item.type} ${formatRange(item)}`)).toEqual([
      'segment 2027-02-20/2027-03-14',
      'cashOut 2027-03-20/2027-03-20',
      'close 2027-03-25/2027-03-25',
      'holiday 2027-03-26/2027-03-26',
      'event 2027-03-30/2027-04-02',
    ]);
  });

  it('gives a vacation the vacation balance after it', () => {
    const ledger = buildTestLedger({
      profile: { openingVacation: '8' },
      leaves: [buildLeave({ kind: 'vacation' })],
    });

    const [item] = listAgendaItems(ledger, [], MARCH);

    expect(item.balance).toEqual({ kind: 'vacation', amount: toAmount('3') });
  });
});

describe('getDayDetails', () => {
  it('gives the effect of a day on board and the balance after it', () => {
    const records = { profile: { accrualRate: '1.5' }, trips: [buildTrip()] };

    expect(getDetails(records, '2027-03-04').balances.daysOff).toEqual({
      amount: toAmount('6'),
      change: toAmount('1.5'),
    });
  });

  it('includes the vacation credit in the effect of a close', () => {
    const { balances } = getDetails({ profile: { vacationPerPeriod: '2.08' } }, '2027-03-25');

    expect(balances.vacation.change).toBe(toAmount('2.08'));
  });

  it('has no balances before the opening payslip', () => {
    const profile = { openingFromPayslip: true, openingDate: '2027-03-05' };

    expect(getDetails({ profile, trips: [buildTrip()] }, '2027-03-04').balances).toBeNull();
  });

  it('lists an entry that loses the day to another', () => {
    const leave = buildLeave({ startDate: '2027-03-14' });

    const details = getDetails({ trips: [buildTrip()], leaves: [leave] }, '2027-03-14');

    expect(details.overriddenEntries.map((entry) => entry.record)).toEqual([leave]);
  });

  it('reports a day without an entry as unlogged only up to today or the last entry', () => {
    const records = { trips: [buildTrip({ endDate: '2027-03-05' })] };

    expect(getDetails(records, '2027-03-10').isUnlogged).toBe(true);
    expect(getDetails(records, '2027-03-11').isUnlogged).toBe(false);
  });
});

describe('events', () => {
  it('lists all-day events before timed ones, and those by time', () => {
    const events = [
      buildEvent({ title: 'Dinner', allDay: false, time: '19:00' }),
      buildEvent({ title: 'Medical', allDay: false, time: '08:30' }),
      buildEvent({ title: 'Wedding' }),
    ];

    const titles = listEvents(events, MARCH).map((event) => event.title);

    expect(titles).toEqual(['Wedding', 'Medical', 'Dinner']);
  });

  it('stores no time for an all-day event', () => {
    expect(eventFormSchema.parse(buildEvent({ allDay: true, time: '10:30' })).time).toBeNull();
  });

  it('offers a stored reminder offset that is not a preset', () => {
    expect(listReminderOffsets(1)).toEqual([0, 1, 60, 1440, 10_080]);
  });
});
