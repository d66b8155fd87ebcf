import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner, ListGroup, ListRow } from '~/components/ui';
import { ENTRY_STYLES } from '~/constants/entryStyles';
import type { HolidayIssue } from '~/hooks/calendar/useHolidays';
import { t } from '~/locales';

export function HolidayNotice({
  issue,
  year,
}: {
  issue: HolidayIssue;
  year: number;
}): ReactElement {
  const router = useRouter();
  if (issue === 'missingRegion') {
    return (
      <ListGroup>
        <ListRow
          icon="map-marker-outline"
          tone={ENTRY_STYLES.holiday.tone}
          label={t('calendar.holidays.chooseRegion')}
          caption={t('calendar.holidays.nationwideOnly')}
          onPress={() => router.push('/settings/region')}
        />
      </ListGroup>
    );
  }
  return (
    <Banner
      tone="muted"
      icon={issue === 'offline' ? 'cloud-off-outline' : 'star-off-outline'}
      message={t(`calendar.holidays.${issue}`, { year })}
    />
  );
}
