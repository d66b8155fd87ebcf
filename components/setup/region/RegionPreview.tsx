import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup, ListRow } from '~/components/ui';
import { ENTRY_STYLES } from '~/constants/entryStyles';
import type { RegionValues } from '~/domain/profile/regionInput';
import { useRegionNames } from '~/hooks/setup/useRegionNames';
import { useRegionPreview } from '~/hooks/setup/useRegionPreview';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';

/** Shows today's date in the chosen time zone, and the next public holiday in the chosen region. */
export function RegionPreview(values: RegionValues): ReactElement | null {
  const { formatLongDate, formatWeekdayDate } = useFormat();
  const { timeZoneName } = useRegionNames(values);
  const { today, nextHoliday } = useRegionPreview(values);
  if (today === null || values.countryCode === '') {
    return null;
  }

  return (
    <View className="mt-2">
      <ListGroup>
        <ListRow
          icon="calendar-today"
          label={formatLongDate(today)}
          caption={t('setup.region.today', { city: timeZoneName })}
        />
        {nextHoliday ? (
          <ListRow
            {...ENTRY_STYLES.holiday}
            label={nextHoliday.name}
            caption={t('setup.region.nextHoliday', { date: formatWeekdayDate(nextHoliday.day) })}
          />
        ) : (
          <ListRow {...ENTRY_STYLES.holiday} label={t('setup.region.noHolidays')} />
        )}
      </ListGroup>
    </View>
  );
}
