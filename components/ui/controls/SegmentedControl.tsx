import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { RadioButton } from './RadioButton';
import type { ChoiceProps } from './choice';

import { Text } from '~/components/ui/base/Text';

export function SegmentedControl<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-xl bg-surface">
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <RadioButton
            key={choice.label}
            isSelected={isSelected}
            onSelect={() => onChange(choice.value)}
            className="flex-1 p-[3px]">
            <View
              className={twMerge(
                'grow justify-center rounded-[10px] border py-1.5',
                isSelected ? 'border-border bg-background' : 'border-transparent'
              )}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'muted'}
                maxFontSizeMultiplier={1.2}
                className="text-center text-[14px] leading-[20px]">
                {choice.label}
              </Text>
            </View>
          </RadioButton>
        );
      })}
    </View>
  );
}
