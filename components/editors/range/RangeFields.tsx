import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { DateRangeField } from '~/components/forms';
import { ChoicePills } from '~/components/ui';
import { getDayCount, getRecordRange, toIsoDate } from '~/domain/dates';
import type { RangeRecordType } from '~/domain/editing/schemas';
import { useField } from '~/hooks/forms/useField';
import { t } from '~/locales';

export interface LengthOptions {
  presetDayCounts: readonly number[];
  lastDayCount?: number;
}

interface RangeFieldsProps extends LengthOptions {
  recordType: RangeRecordType;
  keepsLength: boolean;
  startError: string | undefined;
  endError: string | undefined;
}

/** The two dates, and pills that set the end date from a length. */
export function RangeFields({
  recordType,
  keepsLength,
  startError,
  endError,
  presetDayCounts,
  lastDayCount,
}: RangeFieldsProps): ReactElement {
  const { control } = useFormContext<{ startDate: string; endDate: string }>();
  const start = useField(control, 'startDate');
  const end = useField(control, 'endDate');
  const range = getRecordRange({ startDate: start.value, endDate: end.value });
  const dayCounts = sortBy(union(presetDayCounts, lastDayCount ? [lastDayCount] : []));

  return (
    <>
      <DateRangeField
        startLabel={t(`editors.${recordType}.startDate`)}
        endLabel={t(`editors.${recordType}.endDate`)}
        start={{ ...start, error: startError }}
        end={{ ...end, error: endError }}
        keepsLength={keepsLength}
      />
      <ChoicePills
        label={t('editors.length')}
        choices={dayCounts.map((count) => ({
          value: count,
          label: t(count === lastDayCount ? 'editors.lastLength' : 'common.days', { count }),
        }))}
        value={getDayCount(range)}
        onChange={(dayCount) => end.onChange(toIsoDate(range.startDay + dayCount - 1))}
      />
    </>
  );
}
