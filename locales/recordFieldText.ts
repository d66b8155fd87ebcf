import sync from './en/sync.json';
import { t } from './index';
import { getTimeZoneCity } from './timeZoneText';

import { toAmount } from '~/domain/amounts';
import { toDayNumber } from '~/domain/dates';
import { findCountry, listRegions } from '~/services/holidays/countries';
import type { Formatter } from '~/services/locale/formatter';
import type { Activity, Leave } from '~/types/records';

type FieldName = keyof typeof sync.fields;
type FieldValues = Partial<Record<FieldName, string | number | boolean | null>>;

export interface FieldText {
  label: string;
  value: string;
}

function describeString(name: FieldName, value: string, format: Formatter): string {
  switch (name) {
    case 'title':
    case 'reason':
    case 'note':
      return value;
    case 'startDate':
    case 'endDate':
    case 'date':
    case 'effectiveDate':
    case 'closeDate':
    case 'periodAnchor':
    case 'openingDate':
      return format.formatWeekdayDate(toDayNumber(value));
    case 'time':
      return format.formatTime(value);
    case 'kind':
      return t(`common.entryKinds.${value as (Leave | Activity)['kind']}`);
    case 'effect':
    case 'balance':
    case 'periodType':
      return t(`sync.values.${value as keyof typeof sync.values}`);
    case 'countryCode':
      return findCountry(value)?.name ?? value;
    case 'regionCode':
      return listRegions(value.slice(0, 2)).find(({ code }) => code === value)?.name ?? value;
    case 'timeZone':
      return getTimeZoneCity(value);
    default:
      return format.formatExact(toAmount(value));
  }
}

function describeValue(name: FieldName, value: FieldValues[FieldName], format: Formatter): string {
  if (typeof value === 'boolean') {
    return t(value ? 'sync.values.yes' : 'sync.values.no');
  }
  if (typeof value === 'number') {
    return String(value);
  }
  return value ? describeString(name, value, format) : t('sync.values.none');
}

/** Describes the fields in which `record` differs from `otherRecord`, or all of its fields. */
export function describeFields(
  record: object,
  otherRecord: object | null,
  format: Formatter
): FieldText[] {
  const values: FieldValues = record;
  const otherValues: FieldValues = otherRecord ?? {};
  return (Object.keys(sync.fields) as FieldName[])
    .filter((name) => name in values && values[name] !== otherValues[name])
    .map((name) => ({
      label: t(`sync.fields.${name}`),
      value: describeValue(name, values[name], format),
    }));
}
