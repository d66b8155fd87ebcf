import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon, type IconName, Text } from '~/components/ui';
import { ENTRY_STYLES, type EntryStyle } from '~/constants/entryStyles';
import { LIMITED_FONT_SCALE, TINT_CLASSES } from '~/constants/theme';
import { getDayCount, getRecordRange } from '~/domain/dates';
import type { EntryFields } from '~/domain/editing/schemas';
import { t } from '~/locales';

const SEGMENT_CLASSES = 'min-h-9 flex-row items-center justify-center rounded-[10px]';

/** A trip's travel days on either side of its days on board. */
export function TripBar({ trip }: { trip: EntryFields<'trip'> }): ReactElement {
  const { travelOutDays, travelBackDays } = trip;
  const onBoardDays = getDayCount(getRecordRange(trip)) - travelOutDays - travelBackDays;
  const onBoard = t('editors.trip.onBoard', { count: onBoardDays });
  const breakdown = t('editors.trip.breakdown', {
    out: t('common.days', { count: travelOutDays }),
    onBoard,
    back: t('common.days', { count: travelBackDays }),
  });
  return (
    <View accessible role="img" aria-label={breakdown} className="flex-row gap-[3px]">
      <TravelSegment icon="airplane-takeoff" dayCount={travelOutDays} />
      <LabelledSegment {...ENTRY_STYLES.onBoard} label={onBoard} />
      <TravelSegment icon="airplane-landing" dayCount={travelBackDays} />
    </View>
  );
}

export function LeaveBar({ leave }: { leave: EntryFields<'leave'> }): ReactElement {
  const label = t(`editors.leave.lengths.${leave.kind}`, {
    count: getDayCount(getRecordRange(leave)),
  });
  return (
    <View className="flex-row">
      <LabelledSegment {...ENTRY_STYLES[leave.kind]} label={label} />
    </View>
  );
}

function LabelledSegment({ icon, tone, label }: EntryStyle & { label: string }): ReactElement {
  return (
    <View className={twMerge(SEGMENT_CLASSES, 'flex-1 gap-1.5 px-2 py-1', TINT_CLASSES[tone])}>
      <Icon name={icon} size={17} color={tone} />
      <Text
        variant="label"
        color={tone}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        className="shrink text-center">
        {label}
      </Text>
    </View>
  );
}

function TravelSegment({
  icon,
  dayCount,
}: {
  icon: IconName;
  dayCount: number;
}): ReactElement | null {
  if (dayCount === 0) {
    return null;
  }
  return (
    <View className={twMerge(SEGMENT_CLASSES, 'gap-1 bg-travel-tint px-2')}>
      <Icon name={icon} size={17} color="travel" />
      {dayCount > 1 && (
        <Text variant="label" color="travel" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {dayCount}
        </Text>
      )}
    </View>
  );
}
