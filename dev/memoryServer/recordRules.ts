import { toAmount, HALF_DAY } from '~/domain/amounts';
import { getDayCount, getRecordRange } from '~/domain/dates';
import { dateSchema, noteSchema, reasonSchema, titleSchema } from '~/domain/input';
import { MAX_RANGE_DAYS } from '~/domain/limits';
import type { RefusalReason } from '~/services/serviceError';
import type { RecordVersion } from '~/services/store/recordVersions';

function hasValidDates(record: RecordVersion): boolean {
  return Object.entries(record)
    .filter(([field]) => /date$/i.test(field))
    .every(([, value]) => dateSchema.safeParse(value).success);
}

function hasValidText(record: RecordVersion): boolean {
  if ('title' in record && !titleSchema.safeParse(record.title).success) return false;
  if ('reason' in record) return reasonSchema.safeParse(record.reason).success;
  return !('note' in record) || noteSchema.safeParse(record.note).success;
}

/** The real server's rules that a screen is most likely to break. It has more. */
export function findRefusalReason(record: RecordVersion): RefusalReason | null {
  if (!hasValidDates(record)) return 'invalid_date';
  if (!hasValidText(record)) return 'invalid_text';
  if ('startDate' in record) {
    const dayCount = getDayCount(getRecordRange(record));
    if (dayCount < 1 || dayCount > MAX_RANGE_DAYS) return 'invalid_date_range';
    const travelDayCount =
      'travelOutDays' in record ? record.travelOutDays + record.travelBackDays : 0;
    if (travelDayCount > dayCount) return 'invalid_travel_days';
  }
  if ('days' in record && (toAmount(record.days) <= 0 || toAmount(record.days) % HALF_DAY !== 0)) {
    return 'invalid_amount';
  }
  if ('allDay' in record && record.allDay !== (record.time === null)) return 'invalid_field';
  if (
    'periodType' in record &&
    (record.periodType === 'monthly') !== (record.periodDays === null)
  ) {
    return 'invalid_field';
  }
  return null;
}
