import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Tag } from '~/components/ui';
import { ENTRY_STYLES } from '~/constants/entryStyles';
import type { BandTotal } from '~/domain/calendar/bands';
import { t } from '~/locales';

export function describeTotal({ kind, dayCount }: BandTotal): string {
  return t(`calendar.totals.${kind}`, { dayCount });
}

/** The day count of each kind. It is also the legend of the bands. */
export function TotalTags({ totals }: { totals: BandTotal[] }): ReactElement | null {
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
          className="gap-0.5 px-2"
        />
      ))}
    </View>
  );
}
