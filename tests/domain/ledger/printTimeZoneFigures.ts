// Run by timeZones.test.ts in a child process, because setting TZ inside Jest has no effect.
import { buildTestLedger, formatRows } from './support';

import { getDayInTimeZone, getWeekday, toIsoDate } from '~/domain/dates';
import { buildTrip } from '~/tests/support/builders';

const ledger = buildTestLedger('2028-11-10', {
  profile: { openingDate: '2028-01-01', closeDayOfMonth: 31 },
  trips: [
    buildTrip({ startDate: '2028-02-25', endDate: '2028-03-05' }),
    buildTrip({ startDate: '2028-03-20', endDate: '2028-03-29' }),
    buildTrip({ startDate: '2028-10-25', endDate: '2028-11-03' }),
  ],
});

const instants = [
  '2028-02-29T00:00:00Z',
  '2028-03-26T01:30:00Z',
  '2028-03-26T23:00:00Z',
  '2028-10-28T23:00:00Z',
  '2028-10-29T23:59:59Z',
];

console.log(
  JSON.stringify({
    deviceTimeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    rows: formatRows(ledger.rowsByBalance.daysOff),
    nextClose: { date: toIsoDate(ledger.nextCloseDay), weekday: getWeekday(ledger.nextCloseDay) },
    londonDates: instants.map((instant) =>
      toIsoDate(getDayInTimeZone(Date.parse(instant), 'Europe/London'))
    ),
  })
);
