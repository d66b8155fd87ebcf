import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Field } from './Field';
import { DateField } from './PickerField';

import { toDayNumber, toIsoDate } from '~/domain/dates';
import { MAX_DAY } from '~/domain/limits';
import type { FieldBinding } from '~/hooks/forms/useField';

type DateBinding = Omit<FieldBinding<string>, 'inputRef'>;

interface DateRangeFieldProps {
  startLabel: string;
  endLabel: string;
  start: DateBinding;
  end: DateBinding;
  /** Moves the end with the start. Otherwise it moves only when the start passes it. */
  keepsLength?: boolean;
}

export function DateRangeField({
  startLabel,
  endLabel,
  start,
  end,
  keepsLength,
}: DateRangeFieldProps): ReactElement {
  function changeStartDate(startDate: string): void {
    start.onChange(startDate);
    if (keepsLength || startDate > end.value) {
      const length = Math.max(0, toDayNumber(end.value) - toDayNumber(start.value));
      end.onChange(toIsoDate(Math.min(toDayNumber(startDate) + length, MAX_DAY)));
    }
  }
  return (
    <Field error={start.error ?? end.error}>
      <View className="flex-row flex-wrap gap-3">
        <View className="min-w-[45%] max-w-full grow">
          <DateField
            label={startLabel}
            value={start.value}
            isInvalid={!!start.error}
            onChange={changeStartDate}
          />
        </View>
        <View className="min-w-[45%] max-w-full grow">
          <DateField
            label={endLabel}
            value={end.value}
            isInvalid={!!end.error}
            onChange={end.onChange}
          />
        </View>
      </View>
    </Field>
  );
}
