import { useRouter } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { ListRow } from '~/components/ui';
import { type DayNumber, getDayInTimeZone, toIsoDate } from '~/domain/dates';
import { useCheckStatus } from '~/hooks/payslip/useCheckStatus';
import { usePayslipName } from '~/hooks/payslip/usePayslipName';
import { useFormat } from '~/hooks/useFormat';
import { useTimeZone } from '~/hooks/useTimeZone';
import { t } from '~/locales';
import { getBalanceLabel } from '~/locales/entryText';

/** A list row with the state of one closed period's payslip check. It opens the check. */
export function CheckStatusRow({ closeDay }: { closeDay: DayNumber }): ReactElement {
  const router = useRouter();
  const timeZone = useTimeZone();
  const { formatAmount, formatDate } = useFormat();
  const status = useCheckStatus(closeDay);
  const name = usePayslipName(closeDay);

  function getContent(): ComponentProps<typeof ListRow> {
    if (status.state === 'matches') {
      const checkedDay = getDayInTimeZone(Date.parse(status.check.updatedAt), timeZone);
      return {
        icon: 'check-decagram-outline',
        tone: 'positive',
        label: t('payslip.row.matches', { name }),
        caption: t('payslip.row.matchesCaption', { date: formatDate(checkedDay) }),
      };
    }
    if (status.state === 'differs') {
      const differences = status.differences.map(({ balance, difference }) =>
        t(difference > 0 ? 'payslip.row.higher' : 'payslip.row.lower', {
          balance: getBalanceLabel(balance),
          amount: formatAmount(Math.abs(difference)),
        })
      );
      return {
        icon: 'alert-decagram-outline',
        tone: 'warning',
        label: t(status.laterEdit ? 'payslip.row.differsAfterEdit' : 'payslip.row.differs', {
          name,
        }),
        caption: differences.join(' · '),
      };
    }
    return {
      icon: 'file-document-check-outline',
      label: t('payslip.row.unchecked', { name }),
      caption: t('payslip.row.uncheckedCaption', { date: formatDate(closeDay) }),
    };
  }

  return (
    <ListRow {...getContent()} onPress={() => router.push(`/payslips/${toIsoDate(closeDay)}`)} />
  );
}
