import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { RadioButton } from './RadioButton';
import type { ChoiceProps } from './choice';

import { Icon } from '~/components/ui/base/Icon';
import { Text } from '~/components/ui/base/Text';

export function ChoicePills<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-1.5">
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        const color = isSelected ? 'accent' : 'text';
        return (
          <RadioButton
            key={choice.label}
            isSelected={isSelected}
            onSelect={() => onChange(choice.value)}
            className="max-w-full py-1">
            <View
              className={twMerge(
                'min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border-[1.5px] px-2.5 py-1',
                isSelected ? 'border-accent bg-accent-tint' : 'border-transparent bg-surface'
              )}>
              {choice.icon && <Icon name={choice.icon} size={16} color={color} />}
              <Text variant="label" color={color} className="shrink">
                {choice.label}
              </Text>
            </View>
          </RadioButton>
        );
      })}
    </View>
  );
}
