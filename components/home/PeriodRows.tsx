import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { PayslipRow } from '~/components/payslip/PayslipRow';
import { ListGroup, ListRow } from '~/components/ui';
import { ENTRY_STYLES } from '~/constants/entryStyles';
import { toIsoDate, type DayNumber } from '~/domain/dates';
import { useLastClosedDay } from '~/hooks/payslip/useCheckStatus';
import { useFormat } from '~/hooks/useFormat';
import { useToday } from '~/hooks/useToday';
import { t } from '~/locales';

/** The next close and the last closed period's payslip. */
export function PeriodRows({ nextCloseDay }: { nextCloseDay: DayNumber }): ReactElement {
  const router = useRouter();
  const today = useToday();
  const { formatWeekdayDate } = useFormat();
  const hasClosedPeriod = useLastClosedDay() !== null;

  return (
    <ListGroup>
      <ListRow
        {...ENTRY_STYLES.periodClose}
        label={t('home.close.label', { date: formatWeekdayDate(nextCloseDay) })}
        caption={t('home.close.in', { count: nextCloseDay - today })}
        onPress={() => router.navigate(`/ledger?balance=both&period=${toIsoDate(nextCloseDay)}`)}
      />
      {hasClosedPeriod && <PayslipRow />}
    </ListGroup>
  );
}
