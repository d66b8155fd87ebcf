import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, SwitchRow } from '~/components/ui';
import { isDisplayedNegative } from '~/domain/amounts';
import type { CashOutEditor } from '~/hooks/editors/useCashOutEditor';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';

export function CashOutRiskNotice({
  cashOutEditor: { risk, safe, isAcknowledged, setIsAcknowledged },
}: {
  cashOutEditor: CashOutEditor;
}): ReactElement | null {
  const { formatAmount, formatDate, formatExact } = useFormat();
  if (!risk) {
    return null;
  }
  // The safe figure is exact, so an amount can exceed it by less than two decimals show.
  const formatBalance = isDisplayedNegative(risk.balance) ? formatAmount : formatExact;
  const figures = { amount: formatBalance(risk.balance), date: formatDate(risk.day) };
  if (risk.type === 'dip') {
    const message = t(`editors.cashOut.${risk.amount > 0 ? 'dip' : 'dipWithoutCashOut'}`, {
      ...figures,
      days: formatExact(risk.amount),
    });
    return <Banner tone="warning" message={message} />;
  }
  return (
    <Banner
      tone="warning"
      title={t('editors.cashOut.excessTitle')}
      message={t(`editors.negative.${safe.limitingCloseDay === null ? 'onDate' : 'atClose'}`, {
        ...figures,
        balance: t('common.daysOff'),
      })}>
      <View className="-mb-2.5 border-t border-text/10">
        <SwitchRow
          label={t('editors.cashOut.acknowledge')}
          value={isAcknowledged}
          onChange={setIsAcknowledged}
        />
      </View>
    </Banner>
  );
}
