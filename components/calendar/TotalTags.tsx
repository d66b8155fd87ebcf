import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { EDGE_CLASSES } from './year/bandEdges';

import { Tag } from '~/components/ui';
import { ENTRY_STYLES } from '~/constants/entryStyles';
import type { BandTotal } from '~/domain/calendar/bands';
import { t } from '~/locales';

export function describeTotal({ kind, dayCount }: BandTotal): string {
  return t(`calendar.totals.${kind}`, { dayCount });
}

interface TotalTagsProps {
  totals: BandTotal[];
  /** Repeats the edges of the bands in a MiniMonth. */
  hasEdges?: boolean;
}

/** The day count of each kind. It is also the legend of the bands. */
export function TotalTags({ totals, hasEdges }: TotalTagsProps): ReactElement | null {
  if (totals.length === 0) {
    return null;
  }
  return (
    <View className="-mx-1.5 flex-row flex-wrap gap-1">
      {totals.map((total) => (
        <Tag
          key={total.kind}
          {...ENTRY_STYLES[total.kind]}
          label={describeTotal(total)}
          className={twMerge(
            'gap-0.5 px-2',
            hasEdges && ['self-stretch rounded-lg px-1.5 py-0.5', EDGE_CLASSES[total.kind]]
          )}
        />
      ))}
    </View>
  );
}
