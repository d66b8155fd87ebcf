import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton, Text } from '~/components/ui';
import { getDayCount, type DayRange } from '~/domain/dates';
import type { DaySelection } from '~/hooks/calendar/useDaySelection';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';
import type { Formatter } from '~/services/locale/formatter';

export function describeSelectedRange(range: DayRange, format: Formatter): string {
  return t('calendar.selection.summary', {
    range: format.formatDayRange(range),
    days: t('common.days', { count: getDayCount(range) }),
  });
}

function getPrompt({ range, expectedTap }: DaySelection, format: Formatter): string {
  if (range === null) {
    return t('calendar.selection.first');
  }
  return expectedTap === 'last'
    ? t('calendar.selection.last', { date: format.formatDate(range.startDay) })
    : describeSelectedRange(range, format);
}

/** Its height is fixed, so that the grid does not move under the finger during a drag. */
export function SelectionPrompt({ selection }: { selection: DaySelection }): ReactElement {
  const prompt = getPrompt(selection, useFormat());
  useAnnouncement(prompt);
  return (
    <View className="h-11 flex-1 flex-row items-center pl-4">
      <View className="absolute inset-x-0 inset-y-1 rounded-full bg-accent-tint" />
      <Text
        role="status"
        aria-live="polite"
        variant="label"
        color="accent"
        numberOfLines={2}
        maxFontSizeMultiplier={1.15}
        className="flex-1 leading-[16px]">
        {prompt}
      </Text>
      <IconButton
        icon="close"
        variant="plain"
        label={t('calendar.selection.cancel')}
        onPress={selection.clearSelection}
      />
    </View>
  );
}
