import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RowContent, type RowContentProps } from './RowContent';

import { Icon } from '~/components/ui/base/Icon';
import { Touchable } from '~/components/ui/base/Touchable';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 py-3';

interface ListRowProps extends RowContentProps {
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  'aria-label'?: string;
  onPress?(): void;
}

export function ListRow({
  trailing,
  onPress,
  'aria-label': accessibleName,
  ...content
}: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <View className={ROW_CLASSES}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable aria-label={accessibleName} onPress={() => onPress()} className={ROW_CLASSES}>
      <RowContent {...content} />
      {trailing === undefined ? <Icon name="chevron-right" size={20} color="muted" /> : trailing}
    </Touchable>
  );
}
