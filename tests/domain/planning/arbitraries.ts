import * as fc from 'fast-check';

import { toDayNumber, toIsoDate, toRecordDates } from '~/domain/dates';
import { MAX_DAY, MIN_DAY } from '~/domain/limits';
import { buildAccount, buildActivity, buildLeave, buildTrip } from '~/tests/support/builders';

const dayCount = fc.oneof(
  { weight: 12, arbitrary: fc.integer({ min: 1, max: 25 }) },
  { weight: 1, arbitrary: fc.integer({ min: 355, max: 366 }) }
);
const travelDays = fc.integer({ min: 0, max: 3 });

export const entryShape = fc.record({
  kind: fc.constantFrom('trip', 'trip', 'home', 'home', 'vacation', 'activity'),
  gapDays: fc.constantFrom(0, 0, 0, 1, 6),
  dayCount,
  travelOutDays: travelDays,
  travelBackDays: travelDays,
  noteLength: fc.constantFrom(0, 0, 0, 10, 10, 495),
});

export const rotaPattern = fc.record({
  daysOn: fc.oneof(fc.integer({ min: 1, max: 60 }), fc.constant(360)),
  daysOff: fc.oneof(fc.integer({ min: 1, max: 60 }), fc.constant(360)),
  travelOutDays: travelDays,
  travelBackDays: travelDays,
  travelSource: fc.constantFrom('daysOff', 'daysOn'),
});

/** Builds a valid entry from `startDay` on. Its note, if it has one, is unique to that day. */
export function buildEntry(shape, startDay) {
  const endDay = Math.min(startDay + shape.dayCount - 1, MAX_DAY);
  const note =
    shape.noteLength === 0 ? '' : `${shape.kind}${startDay}`.padEnd(shape.noteLength, '.');
  const fields = { ...toRecordDates({ startDay, endDay }), note };
  if (shape.kind === 'activity') return { recordType: 'activity', record: buildActivity(fields) };
  if (shape.kind !== 'trip') {
    return { recordType: 'leave', record: buildLeave({ ...fields, kind: shape.kind }) };
  }
  const tripDays = endDay - startDay + 1;
  const travelOutDays = Math.min(shape.travelOutDays, tripDays);
  const travelBackDays = Math.min(shape.travelBackDays, tripDays - travelOutDays);
  return { recordType: 'trip', record: buildTrip({ ...fields, travelOutDays, travelBackDays }) };
}

/** An account without overlaps that starts in 2027 or close to either date limit. */
export const scenario = fc
  .record({
    firstDay: fc.constantFrom(toDayNumber('2027-01-01'), MIN_DAY, MAX_DAY - 120),
    shapes: fc.array(entryShape, { maxLength: 12, size: 'max' }),
  })
  .map(({ firstDay, shapes }) => {
    const records = { trip: [], leave: [], activity: [] };
    let startDay = firstDay;
    for (const shape of shapes) {
      startDay += shape.gapDays;
      if (startDay > MAX_DAY) break;
      const { recordType, record } = buildEntry(shape, startDay);
      records[recordType].push(record);
      startDay += shape.dayCount;
    }
    const account = buildAccount({
      profile: {
        accrualRate: '1.357143',
        vacationPerPeriod: '2.08',
        openingDate: toIsoDate(firstDay),
      },
      trips: records.trip,
      leaves: records.leave,
      activities: records.activity,
    });
    return { account, today: firstDay + 30, firstDay };
  });
