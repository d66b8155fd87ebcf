import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';

import { Text } from '~/components/ui/base/Text';
import { LIMITED_FONT_SCALE } from '~/constants/theme';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useServices } from '~/hooks/useServices';
import { t } from '~/locales';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

/** A ListGroup row that changes an integer by one. */
export function Stepper({ label, value, min, max, onChange }: StepperProps): ReactElement {
  const { haptics } = useServices();
  const [hasChanged, setHasChanged] = useState(false);
  useAnnouncement(hasChanged ? String(value) : undefined);
  function changeBy(difference: number): void {
    haptics.signalSelection();
    setHasChanged(true);
    onChange(value + difference);
  }
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-1 py-2.5">
      <Text variant="row" className="shrink">
        {label}
      </Text>
      <View className="-mr-1.5 ml-auto flex-row items-center">
        <IconButton
          icon="minus"
          variant="background"
          label={t('common.decrease', { label })}
          disabled={value <= min}
          onPress={() => changeBy(-1)}
        />
        <Text
          variant="heading"
          isTabular
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          aria-live="polite"
          className="min-w-7 px-0.5 text-center">
          {value}
        </Text>
        <IconButton
          icon="plus"
          variant="background"
          label={t('common.increase', { label })}
          disabled={value >= max}
          onPress={() => changeBy(1)}
        />
      </View>
    </View>
  );
}
