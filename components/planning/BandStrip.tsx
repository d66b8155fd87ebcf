import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { describeTotal } from '~/components/calendar/TotalTags';
import { Icon, Text } from '~/components/ui';
import { ENTRY_STYLES } from '~/constants/entryStyles';
import { TINT_CLASSES } from '~/constants/theme';
import { type Band, sumBands } from '~/domain/calendar/bands';
import { type DayRange, getDayCount } from '~/domain/dates';

/** The shares of the strip's width that a band needs for its icon, and for its day count too. */
const MIN_SHARE_FOR_ICON = 0.06;
const MIN_SHARE_FOR_COUNT = 0.125;

interface BandStripProps {
  label: string;
  range: DayRange;
  bands: Band[];
  /** The first and last bands continue outside `range`, so their day counts are not shown. */
  isClipped?: boolean;
}

/** Draws `bands` to scale along `range`. */
export function BandStrip({ label, range, bands, isClipped }: BandStripProps): ReactElement {
  const toPercent = (dayCount: number): DimensionValue =>
    `${(dayCount / getDayCount(range)) * 100}%`;
  return (
    <View
      accessible
      role="img"
      aria-label={[label, ...sumBands(bands).map(describeTotal)].join(', ')}
      className="-mx-px h-9">
      {bands.map((band) => {
        const { icon, tone } = ENTRY_STYLES[band.kind];
        const dayCount = getDayCount(band);
        const isAtEdge = band.startDay === range.startDay || band.endDay === range.endDay;
        const share = dayCount / getDayCount(range);
        return (
          <View
            key={band.startDay}
            className="absolute h-full px-px"
            style={{ left: toPercent(band.startDay - range.startDay), width: toPercent(dayCount) }}>
            <View
              className={twMerge(
                'flex-1 flex-row items-center justify-center gap-0.5 rounded-lg',
                band.kind === 'unlogged'
                  ? 'border border-dashed border-warning/60'
                  : TINT_CLASSES[tone]
              )}>
              {share >= MIN_SHARE_FOR_ICON && <Icon name={icon} size={14} color={tone} />}
              {share >= MIN_SHARE_FOR_COUNT && !(isClipped && isAtEdge) && (
                <Text variant="label" color={tone} allowFontScaling={false}>
                  {dayCount}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}
