import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon, RadioButton, Text } from '~/components/ui';
import { ENTRY_STYLES } from '~/constants/entryStyles';
import { LIMITED_FONT_SCALE } from '~/constants/theme';
import { ACTIVITY_KINDS } from '~/domain/editing/schemas';
import { t } from '~/locales';
import type { Activity } from '~/types/records';

interface ActivityKindTilesProps {
  value: Activity['kind'];
  onChange(kind: Activity['kind']): void;
}

export function ActivityKindTiles({ value, onChange }: ActivityKindTilesProps): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={t('editors.activity.kind')}
      className="flex-row flex-wrap gap-1.5">
      {ACTIVITY_KINDS.map((kind) => {
        const isSelected = kind === value;
        const color = isSelected ? 'accent' : 'text';
        return (
          <RadioButton
            key={kind}
            isSelected={isSelected}
            onSelect={() => onChange(kind)}
            className={twMerge(
              'min-w-[21%] grow items-center gap-1 rounded-2xl border-[1.5px] px-0.5 py-2.5',
              isSelected ? 'border-accent bg-accent-tint' : 'border-transparent bg-surface'
            )}>
            <Icon name={ENTRY_STYLES[kind].icon} color={isSelected ? 'accent' : 'muted'} />
            <Text
              variant="caption"
              color={color}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              className="font-semibold">
              {t(`common.entryKinds.${kind}`)}
            </Text>
          </RadioButton>
        );
      })}
    </View>
  );
}
