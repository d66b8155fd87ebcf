import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, IconTile, Text, Touchable } from '~/components/ui';
import { BALANCE_STYLES, ENTRY_STYLES } from '~/constants/entryStyles';
import { getEditRoute } from '~/constants/routes';
import { LIMITED_FONT_SCALE } from '~/constants/theme';
import { isDisplayedNegative } from '~/domain/amounts';
import type { LedgerRow } from '~/domain/ledger';
import { useFormat } from '~/hooks/useFormat';
import { useHasLargeText } from '~/hooks/useHasLargeText';
import { t } from '~/locales';
import { getBalanceLabel } from '~/locales/entryText';
import { getRowReason, getRowWorkings } from '~/locales/ledgerText';

interface ChangeRowProps {
  row: LedgerRow;
  namesBalance: boolean;
}

/** A ledger row with its workings, change and running balance. It opens its source. */
export function ChangeRow({ row, namesBalance }: ChangeRowProps): ReactElement {
  const router = useRouter();
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const isOpening = row.sourceType === 'opening';
  const text = {
    reason: getRowReason(row),
    workings: getRowWorkings(row, format),
    change: isOpening ? format.formatAmount(row.amount) : format.formatChange(row.amount),
    balanceName: getBalanceLabel(row.balance),
    runningBalance: format.formatAmount(row.runningBalance),
  };
  const label = t('ledger.rowLabel', text);
  const balanceStyle = BALANCE_STYLES[row.balance];

  return (
    <Touchable
      aria-label={row.isPlanned ? t('ledger.plannedRowLabel', { label }) : label}
      onPress={() => router.push(getSourceRoute(row))}
      className="flex-row items-center gap-3 py-3">
      <IconTile {...ENTRY_STYLES[row.reason === 'homeLeave' ? 'home' : row.reason]} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-start gap-x-2">
          <View className="min-w-[120px] flex-1 flex-row flex-wrap items-center gap-x-2">
            <Text variant="row" numberOfLines={2} className="shrink">
              {text.reason}
            </Text>
            {row.isPlanned && <PlannedMark />}
          </View>
          <Text
            variant="row"
            isTabular
            color={row.amount > 0 && !isOpening ? 'positive' : 'text'}
            className="ml-auto font-semibold">
            {text.change}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-start gap-x-2">
          <Text
            variant="caption"
            color="muted"
            className={hasLargeText ? 'w-full' : 'min-w-[50%] flex-1'}>
            {text.workings}
          </Text>
          <View className="ml-auto flex-row items-center gap-1">
            {namesBalance && <Icon name={balanceStyle.icon} size={13} color={balanceStyle.tone} />}
            <Text
              variant="caption"
              isTabular
              color={isDisplayedNegative(row.runningBalance) ? 'negative' : 'muted'}>
              {text.runningBalance}
            </Text>
          </View>
        </View>
      </View>
    </Touchable>
  );
}

function PlannedMark(): ReactElement {
  return (
    <View className="rounded-md bg-border px-1.5">
      <Text
        variant="caption"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        className="font-medium text-[11px] leading-[17px]">
        {t('ledger.planned')}
      </Text>
    </View>
  );
}

function getSourceRoute({ sourceType, sourceId }: LedgerRow): string {
  switch (sourceType) {
    case 'opening':
      return '/settings/opening-balances';
    case 'periodCredit':
      return '/settings/pay-rules';
    default:
      return getEditRoute(sourceType, sourceId!);
  }
}
