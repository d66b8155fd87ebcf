import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '~/components/ui';
import { ENTRY_STYLES } from '~/constants/entryStyles';
import type { DayNumber } from '~/domain/dates';
import type { PayRuleFields } from '~/domain/ledger';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';
import { describePayPeriod, describeRate, describeVacationCredit } from '~/locales/setupText';

interface PayRuleRowsProps {
  title?: string;
  fields: PayRuleFields;
  nextCloseDay: DayNumber;
}

/** One set of pay rules, read-only. */
export function PayRuleRows({ title, fields, nextCloseDay }: PayRuleRowsProps): ReactElement {
  const format = useFormat();
  return (
    <ListGroup title={title}>
      <ListRow
        {...ENTRY_STYLES.onBoard}
        label={describeRate(fields, format)}
        caption={t('setup.summary.rateCaption')}
      />
      <ListRow
        {...ENTRY_STYLES.periodClose}
        label={describePayPeriod(fields)}
        caption={t('setup.summary.nextClose', { date: format.formatWeekdayDate(nextCloseDay) })}
      />
      <ListRow {...ENTRY_STYLES.vacation} label={describeVacationCredit(fields, format)} />
    </ListGroup>
  );
}
