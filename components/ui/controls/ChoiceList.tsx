import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RadioButton } from './RadioButton';
import type { ChoiceProps } from './choice';

import { Icon } from '~/components/ui/base/Icon';
import { Text } from '~/components/ui/base/Text';
import { ListGroup } from '~/components/ui/content/ListGroup';

/** Radio rows, for choices that need a caption or a long label. */
export function ChoiceList<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListGroup>
        {choices.map((choice) => {
          const isSelected = choice.value === value;
          return (
            <RadioButton
              key={choice.label}
              isSelected={isSelected}
              onSelect={() => onChange(choice.value)}
              className="min-h-14 flex-row items-center gap-3 py-3">
              {choice.icon && <Icon name={choice.icon} color="muted" />}
              <View className="flex-1">
                <Text variant="row">{choice.label}</Text>
                {!!choice.caption && (
                  <Text variant="caption" color="muted">
                    {choice.caption}
                  </Text>
                )}
              </View>
              <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                color={isSelected ? 'accent' : 'muted'}
              />
            </RadioButton>
          );
        })}
      </ListGroup>
    </View>
  );
}
