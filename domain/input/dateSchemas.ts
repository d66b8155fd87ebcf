import { z } from 'zod';

import { withErrorCode, type InputErrorCode } from './errorCodes';

import { getDayCount, getRecordRange, isDayInRange, isIsoDate, toDayNumber } from '~/domain/dates';
import { MAX_DAY, MAX_RANGE_DAYS, MIN_DAY } from '~/domain/limits';
import type { Trip } from '~/types/records';

type RecordDates = Pick<Trip, 'startDate' | 'endDate'>;
type TripDates = RecordDates & Pick<Trip, 'travelOutDays' | 'travelBackDays'>;

/** An ISO date within the supported years. */
export const dateSchema = z
  .string()
  .refine(isIsoDate, withErrorCode('dateInvalid'))
  .refine(
    (isoDate) => isDayInRange(toDayNumber(isoDate), { startDay: MIN_DAY, endDay: MAX_DAY }),
    withErrorCode('dateOutOfRange')
  );

/** A `superRefine` check for an object with `startDate` and `endDate`. It reports on `endDate`. */
export function checkDateRange(dates: RecordDates, context: z.RefinementCtx): void {
  const dayCount = getDayCount(getRecordRange(dates));
  if (dayCount < 1) {
    addFieldError(context, 'endDate', 'endBeforeStart');
  } else if (dayCount > MAX_RANGE_DAYS) {
    addFieldError(context, 'endDate', 'rangeTooLong');
  }
}

/** A `superRefine` check that a trip's travel days fit in it. It reports on `travelBackDays`. */
export function checkTravelDays(trip: TripDates, context: z.RefinementCtx): void {
  const dayCount = getDayCount(getRecordRange(trip));
  if (dayCount >= 1 && trip.travelOutDays + trip.travelBackDays > dayCount) {
    addFieldError(context, 'travelBackDays', 'travelDaysExceedTrip');
  }
}

function addFieldError(context: z.RefinementCtx, fieldName: string, code: InputErrorCode): void {
  context.addIssue({ code: 'custom', path: [fieldName], message: code });
}
