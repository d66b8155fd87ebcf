import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { PayslipForm } from './PayslipForm';
import { PayslipRow } from './PayslipRow';
import { PeriodCard } from './PeriodCard';

import { Button, EmptyState, ListGroup, StackScreen } from '~/components/ui';
import type { DayNumber } from '~/domain/dates';
import { useCheckStatus, useLastClosedDay } from '~/hooks/payslip/useCheckStatus';
import { useFormat } from '~/hooks/useFormat';
import { useLedger } from '~/hooks/useLedger';
import { t } from '~/locales';

export function PayslipScreen({ closeDay }: { closeDay: DayNumber }): ReactElement {
  const status = useCheckStatus(closeDay);
  if (status.state === 'beforeOpening') return <BeforeOpeningScreen />;
  if (status.state === 'notClosed') return <OpenPeriodScreen closeDay={closeDay} />;
  const laterEdit = status.state === 'differs' ? status.laterEdit : null;
  return <PayslipForm key={closeDay} closeDay={closeDay} laterEdit={laterEdit} />;
}

/** The period-close reminder opens this up to a week before there is a payslip to check. */
function OpenPeriodScreen({ closeDay }: { closeDay: DayNumber }): ReactElement {
  const router = useRouter();
  const { formatWeekdayDate } = useFormat();
  const hasClosedPeriod = useLastClosedDay() !== null;
  return (
    <StackScreen title={t('payslip.title')}>
      <PeriodCard closeDay={closeDay} caption={t('payslip.summary.projected')} />
      <EmptyState
        icon="timer-sand"
        title={t('payslip.notClosed.title')}
        message={t('payslip.notClosed.message', { date: formatWeekdayDate(closeDay) })}>
        <Button
          label={t('payslip.notClosed.calendar')}
          onPress={() => router.dismissTo('/calendar')}
        />
      </EmptyState>
      {hasClosedPeriod && (
        <ListGroup>
          <PayslipRow />
        </ListGroup>
      )}
    </StackScreen>
  );
}

function BeforeOpeningScreen(): ReactElement {
  const router = useRouter();
  const { formatDate } = useFormat();
  const { openingDay } = useLedger();
  return (
    <StackScreen title={t('payslip.title')}>
      <EmptyState
        icon="scale-balance"
        title={t('payslip.beforeOpening.title')}
        message={t('payslip.beforeOpening.message', { date: formatDate(openingDay) })}>
        <Button
          variant="outlined"
          label={t('payslip.beforeOpening.action')}
          onPress={() => router.push('/settings/opening-balances')}
        />
      </EmptyState>
    </StackScreen>
  );
}
