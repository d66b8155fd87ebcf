import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon } from '~/components/ui/base/Icon';
import { Touchable } from '~/components/ui/base/Touchable';
import { RowContent, type RowContentProps } from '~/components/ui/content/RowContent';
import { useServices } from '~/hooks/useServices';

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange(value: boolean): void;
}

/** A ListGroup row that is one switch, so the whole row is the touch target. */
export function SwitchRow({ value, onChange, ...content }: SwitchRowProps): ReactElement {
  const { haptics } = useServices();
  function toggleValue(): void {
    haptics.signalSelection();
    onChange(!value);
  }
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={content.label}
      accessibilityHint={content.caption}
      onPress={toggleValue}
      className="min-h-14 flex-row items-center gap-3 py-3">
      <RowContent {...content} />
      <View
        className={twMerge(
          'h-[30px] w-[50px] justify-center rounded-full border-[1.5px]',
          value
            ? 'items-end border-accent bg-accent px-[1.5px]'
            : 'items-start border-muted bg-transparent px-[5.5px]'
        )}>
        <View
          className={twMerge(
            'items-center justify-center rounded-full',
            value ? 'h-6 w-6 bg-background' : 'h-4 w-4 bg-muted'
          )}>
          {value && <Icon name="check" size={14} color="accent" />}
        </View>
      </View>
    </Touchable>
  );
}
