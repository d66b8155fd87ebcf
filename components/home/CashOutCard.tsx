import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { SafeCashOutCard } from '~/components/cashOut/SafeCashOutCard';
import { Button } from '~/components/ui';
import type { SafeCashOut } from '~/domain/ledger';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';

export function CashOutCard({ safe }: { safe: SafeCashOut }): ReactElement {
  const router = useRouter();
  const { formatAmount, formatDate } = useFormat();
  const dipCaveat = safe.dip
    ? t(safe.amount > 0 ? 'home.cashOut.dip' : 'editors.cashOut.dipWithoutCashOut', {
        amount: formatAmount(safe.dip.balance),
        date: formatDate(safe.dip.day),
      })
    : undefined;
  return (
    <SafeCashOutCard
      safe={safe}
      caveat={dipCaveat}
      action={
        <Button
          isCompact
          variant={safe.amount > 0 ? 'filled' : 'tinted'}
          className={safe.amount > 0 ? undefined : 'bg-background'}
          label={t('home.cashOut.action')}
          onPress={() => router.push('/cash-outs/add')}
        />
      }
    />
  );
}
