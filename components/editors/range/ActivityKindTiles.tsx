import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon, RadioButton, Text } from '~/components/ui';
import { ENTRY_STYLES } from '~/constants/entryStyles';
import { ACTIVITY_KINDS } from '~/domain/editing/schemas';
import { t } from '~/locales';
import type { Activity } from '~/types/records';

/** The largest scale at which each label fits a quarter of a 320 pt screen. */
const MAX_FONT_SCALE = 1.15;

interface ActivityKindTilesProps {
  value: Activity['kind'];
  onChange(kind: Activity['kind']): void;
}

export function ActivityKindTiles({ value, onChange }: ActivityKindTilesProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={t('editors.activity.kind')} className="flex-row gap-1.5">
      {ACTIVITY_KINDS.map((kind) => {
        const isSelected = kind === value;
        const color = isSelected ? 'accent' : 'text';
        return (
          <RadioButton
            key={kind}
            isSelected={isSelected}
            onSelect={() => onChange(kind)}
            className={twMerge(
              'flex-1 items-center gap-1 rounded-2xl border-[1.5px] py-2.5',
              isSelected ? 'border-accent bg-accent-tint' : 'border-transparent bg-surface'
            )}>
            <Icon name={ENTRY_STYLES[kind].icon} color={isSelected ? 'accent' : 'muted'} />
            <Text
              variant="caption"
              color={color}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className="font-semibold">
              {t(`common.entryKinds.${kind}`)}
            </Text>
          </RadioButton>
        );
      })}
    </View>
  );
}
