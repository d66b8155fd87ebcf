import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '~/components/ui';
import { LIMITED_FONT_SCALE } from '~/constants/theme';
import type { GridWeek } from '~/domain/calendar/monthGrid';
import { useFormat } from '~/hooks/useFormat';

/** Hidden from screen readers, because each day's label names its weekday. */
export const WeekdayHeader = memo(function WeekdayHeader({
  week,
}: {
  week: GridWeek;
}): ReactElement {
  const { formatWeekday } = useFormat();
  return (
    <View aria-hidden className="mb-1 flex-row">
      {week.days.map(({ day }, column) => (
        <Text
          key={column}
          variant="caption"
          color="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          className="flex-1 text-center font-semibold">
          {formatWeekday(day)}
        </Text>
      ))}
    </View>
  );
});
