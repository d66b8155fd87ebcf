import type { ReactElement } from 'react';
import { twMerge } from 'tailwind-merge';

import { OptionList, type OptionListProps } from './OptionList';

import { Field } from '~/components/forms';
import { Icon, type IconName, Sheet, Text, Touchable } from '~/components/ui';
import { useSheet } from '~/hooks/useSheet';

interface SelectFieldProps<Value> extends OptionListProps<Value> {
  icon: IconName;
  /** Shown while `value` is in no option. */
  placeholder: string;
  error?: string;
}

/** A field that shows one option, and opens a sheet to choose another. */
export function SelectField<Value>({
  icon,
  placeholder,
  error,
  onChange,
  ...listProps
}: SelectFieldProps<Value>): ReactElement {
  const sheet = useSheet();
  const { label, options, value } = listProps;
  const selectedOption = options.find((option) => option.value === value);
  const text = selectedOption?.label ?? placeholder;

  function selectValue(nextValue: Value): void {
    onChange(nextValue);
    sheet.close();
  }

  return (
    <>
      <Field label={label} error={error}>
        <Touchable
          aria-label={`${label}, ${text}`}
          onPress={sheet.open}
          className={twMerge(
            'min-h-[52px] flex-row items-center gap-2.5 rounded-xl border px-3.5 py-2',
            error ? 'border-negative' : 'border-border'
          )}>
          <Icon name={icon} size={20} color="muted" />
          <Text
            variant="row"
            color={selectedOption ? 'text' : 'muted'}
            className="flex-1 text-[16px] leading-[22px]">
            {text}
          </Text>
          <Icon name="chevron-down" color="muted" />
        </Touchable>
      </Field>
      <Sheet controller={sheet} title={label} isScrollable={false}>
        <OptionList {...listProps} onChange={selectValue} />
      </Sheet>
    </>
  );
}
