import type { ReactElement } from 'react';

import { Icon, Text, Touchable, type IconName } from '~/components/ui';
import { LIMITED_FONT_SCALE } from '~/constants/theme';
import { useHasLargeText } from '~/hooks/useHasLargeText';

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

export function ToolbarButton({ icon, label, onPress }: ToolbarButtonProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className="flex-row items-center gap-1 px-1.5">
      {!hasLargeText && <Icon name={icon} size={16} color="accent" />}
      <Text variant="label" color="accent" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}
