import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { TotalTags } from '~/components/calendar/TotalTags';
import { MiniMonth } from '~/components/calendar/year/MiniMonth';
import { Button, Text } from '~/components/ui';
import type { RotaPreview } from '~/domain/planning/previewRota';
import { t } from '~/locales';

const COLLAPSED_MONTH_COUNT = 6;

export function RotaCalendar({ preview }: { preview: RotaPreview }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { months, totals } = preview;
  const visibleMonths = isExpanded ? months : months.slice(0, COLLAPSED_MONTH_COUNT);
  return (
    <View className="mt-2 gap-2">
      <Text role="heading" variant="label" color="muted">
        {t('planning.rota.calendar')}
      </Text>
      <View className="px-1.5">
        <TotalTags totals={totals} />
      </View>
      <View className="-mx-1.5 -mb-3 mt-1 flex-row flex-wrap">
        {visibleMonths.map((overview) => (
          <MiniMonth key={overview.month} overview={overview} />
        ))}
      </View>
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
