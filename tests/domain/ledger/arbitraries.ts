import * as fc from 'fast-check';

import { toDecimalString } from '~/domain/amounts';
import { toDayNumber, toIsoDate, toRecordDates } from '~/domain/dates';
import {
  buildAccount,
  buildActivity,
  buildAdjustment,
  buildCashOut,
  buildLeave,
  buildPayRuleChange,
  buildTrip,
} from '~/tests/support/builders';

// Five months around 29 February are short enough for entries, closes and today to coincide often.
const FIRST_DAY = toDayNumber('2027-12-15');

export const dayArbitrary = fc.noBias(fc.integer({ min: FIRST_DAY, max: FIRST_DAY + 150 }));

const id = fc.noBias(fc.uuid());
const date = dayArbitrary.map(toIsoDate);

function createDecimalArbitrary(min: number, max: number) {
  return fc.noBias(fc.integer({ min: min * 1e6, max: max * 1e6 })).map(toDecimalString);
}

const dayRange = fc
  .tuple(dayArbitrary, fc.nat(35))
  .map(([startDay, extraDayCount]) => ({ startDay, endDay: startDay + extraDayCount }));

const payRules = fc
  .record({
    accrualRate: fc.oneof(fc.constantFrom('0', '1', '0.6'), createDecimalArbitrary(0, 2)),
    vacationPerPeriod: fc.constantFrom('0', '2.08'),
    periodDays: fc.option(fc.integer({ min: 7, max: 62 }), { freq: 2 }),
    periodAnchor: date,
    closeDayOfMonth: fc.integer({ min: 1, max: 31 }),
  })
  .map((rules) => ({
    ...rules,
    periodType: rules.periodDays === null ? ('monthly' as const) : ('interval' as const),
  }));

const trip = fc
  .tuple(id, dayRange, fc.nat(3), fc.nat(3))
  .filter(([, range, outDays, backDays]) => outDays + backDays <= range.endDay - range.startDay + 1)
  .map(([id, range, travelOutDays, travelBackDays]) =>
    buildTrip({ id, ...toRecordDates(range), travelOutDays, travelBackDays })
  );

const leave = fc
  .tuple(id, dayRange, fc.constantFrom('home', 'vacation'))
  .map(([id, range, kind]) => buildLeave({ id, ...toRecordDates(range), kind }));

const activity = fc
  .tuple(id, dayRange, fc.constantFrom('earns', 'neutral', 'uses'))
  .map(([id, range, effect]) => buildActivity({ id, ...toRecordDates(range), effect }));

const cashOut = fc.record({ id, date, days: fc.constantFrom('0.5', '3') }).map(buildCashOut);

const adjustment = fc
  .record({
    id,
    date,
    balance: fc.constantFrom('daysOff', 'vacation'),
    amount: fc.constantFrom('-2.25', '0.000001', '9'),
  })
  .map(buildAdjustment);

const payRuleChange = fc
  .tuple(
    id,
    payRules,
    fc.oneof(date, fc.constant('2028-02-29')),
    fc.constantFrom('2027-01-01T00:00:00.000Z', '2027-06-01T00:00:00.000Z')
  )
  .map(([id, rules, effectiveDate, updatedAt]) =>
    buildPayRuleChange({ id, ...rules, effectiveDate, updatedAt })
  );

const opening = fc.record({
  openingDate: date,
  openingFromPayslip: fc.boolean(),
  openingDaysOff: createDecimalArbitrary(-10, 60),
  openingVacation: createDecimalArbitrary(-10, 30),
});

/** Valid records that may overlap, as they can after a sync. */
export const accountArbitrary = fc
  .record({
    profile: fc.tuple(payRules, opening).map(([rules, fields]) => ({ ...rules, ...fields })),
    trips: fc.array(trip, { maxLength: 5 }),
    leaves: fc.array(leave, { maxLength: 5 }),
    activities: fc.array(activity, { maxLength: 2 }),
    cashOuts: fc.array(cashOut, { maxLength: 3 }),
    adjustments: fc.array(adjustment, { maxLength: 3 }),
    payRuleChanges: fc.array(payRuleChange, { maxLength: 3 }),
  })
  .map(buildAccount);
