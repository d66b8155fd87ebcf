import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Field, type FieldProps } from './Field';

import { Button, Dialog, Icon, Text, Touchable } from '~/components/ui';
import { toDayNumber } from '~/domain/dates';
import { useColors } from '~/hooks/useColors';
import { useFormat } from '~/hooks/useFormat';
import { useServices } from '~/hooks/useServices';
import { t } from '~/locales';

export interface PickerFieldProps extends FieldProps {
  label: string;
  /** `YYYY-MM-DD` for a date, `hh:mm` for a time. */
  value: string;
  /** Marks the field when its error is shown elsewhere. */
  isInvalid?: boolean;
  onChange(value: string): void;
}

function PickerField({
  mode,
  label,
  value,
  hint,
  error,
  isInvalid,
  onChange,
}: PickerFieldProps & { mode: 'date' | 'time' }): ReactElement {
  const { presentation, Picker } = useServices().datePicker;
  const { locale, formatWeekdayDate, formatTime } = useFormat();
  const { accent } = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const text = mode === 'date' ? formatWeekdayDate(toDayNumber(value)) : formatTime(value);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function closePicker(): void {
    setIsOpen(false);
  }

  function handleChange(nextValue: string): void {
    if (presentation === 'dialog') {
      closePicker();
    }
    onChange(nextValue);
  }

  const picker = (
    <Picker
      mode={mode}
      label={label}
      value={value}
      locale={locale}
      accentColor={accent}
      onChange={handleChange}
      onDismiss={closePicker}
    />
  );

  return (
    <>
      <Field hint={hint} error={error}>
        <Touchable
          aria-label={`${label}, ${text}`}
          onPress={openPicker}
          className={twMerge(
            'gap-1 rounded-2xl border bg-surface py-3.5 pl-[15px] pr-2',
            error || isInvalid ? 'border-negative' : 'border-transparent'
          )}>
          <View className="mr-1.5 flex-row items-center gap-2">
            <Text variant="caption" color="muted" className="shrink grow font-semibold">
              {label}
            </Text>
            <Icon
              name={mode === 'date' ? 'calendar-outline' : 'clock-outline'}
              size={18}
              color="muted"
            />
          </View>
          <Text variant="heading" maxFontSizeMultiplier={1.6}>
            {text}
          </Text>
        </Touchable>
      </Field>
      {isOpen && presentation === 'dialog' && picker}
      {isOpen && presentation === 'inline' && (
        // Not a Sheet: its drag gesture activates before the picker's wheels can scroll.
        <Dialog
          isWide
          title={label}
          actions={<Button label={t('common.done')} onPress={closePicker} />}
          onDismiss={closePicker}>
          <View className="mt-2 items-center">{picker}</View>
        </Dialog>
      )}
    </>
  );
}

export function DateField(props: PickerFieldProps): ReactElement {
  return <PickerField mode="date" {...props} />;
}

export function TimeField(props: PickerFieldProps): ReactElement {
  return <PickerField mode="time" {...props} />;
}
