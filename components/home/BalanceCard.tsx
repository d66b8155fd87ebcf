import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '~/components/ui';
import { BALANCE_STYLES } from '~/constants/entryStyles';
import { isDisplayedNegative } from '~/domain/amounts';
import type { BalanceFigures } from '~/hooks/home/useHomeFigures';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';
import { getBalanceLabel } from '~/locales/entryText';

export function BalanceCard({ balance, current, atNextClose }: BalanceFigures): ReactElement {
  const router = useRouter();
  const { formatAmount } = useFormat();
  const { icon, tone } = BALANCE_STYLES[balance];
  const name = getBalanceLabel(balance);
  const projection = t('home.balance.atClose', { amount: formatAmount(atNextClose) });

  return (
    <Touchable
      aria-label={`${name}: ${formatAmount(current)}`}
      accessibilityHint={`${projection}. ${t('home.balance.openHint')}`}
      onPress={() => router.navigate(`/ledger?balance=${balance}`)}
      className="min-w-[47%] max-w-full grow gap-0.5 rounded-2xl bg-surface p-4">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="label" color="muted" className="shrink">
          {name}
        </Text>
        <Icon name={icon} size={20} color={tone} />
      </View>
      <Text variant="figure" color={isDisplayedNegative(current) ? 'negative' : 'text'}>
        {formatAmount(current)}
      </Text>
      <Text variant="caption" color={isDisplayedNegative(atNextClose) ? 'negative' : 'muted'}>
        {projection}
      </Text>
    </Touchable>
  );
}
