import groupBy from 'lodash/groupBy';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { TotalTags } from '~/components/calendar/TotalTags';
import { MiniMonth } from '~/components/calendar/year/MiniMonth';
import { Button, Text } from '~/components/ui';
import { getYearOfMonth } from '~/domain/calendar/months';
import type { RotaPreview } from '~/domain/planning/rota/previewRota';
import { t } from '~/locales';

const COLLAPSED_MONTH_COUNT = 6;

export function RotaCalendar({ preview }: { preview: RotaPreview }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { months, totals } = preview;
  const visibleMonths = isExpanded ? months : months.slice(0, COLLAPSED_MONTH_COUNT);
  const monthsByYear = groupBy(visibleMonths, (overview) => getYearOfMonth(overview.month));
  return (
    <View className="mt-2 gap-2">
      <Text role="heading" variant="label" color="muted">
        {t('planning.rota.calendar')}
      </Text>
      <View className="px-1.5">
        <TotalTags totals={totals} hasEdges />
      </View>
      {Object.entries(monthsByYear).map(([year, overviews]) => (
        <View key={year} className="gap-1">
          <Text variant="strong">{year}</Text>
          <View className="-mx-1.5 -mb-3 flex-row flex-wrap">
            {overviews.map((overview) => (
              <MiniMonth key={overview.month} overview={overview} />
            ))}
          </View>
        </View>
      ))}
      {visibleMonths.length < months.length && (
        <Button
          variant="text"
          label={t('planning.rota.showAllMonths', { count: months.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
