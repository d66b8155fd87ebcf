import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BalanceCard } from './BalanceCard';
import { CashOutCard } from './CashOutCard';
import { FirstUseHero } from './FirstUseHero';
import { PeriodRows } from './PeriodRows';
import { QuickActions } from './QuickActions';
import { RotaHero } from './RotaHero';

import { AttentionList } from '~/components/attention/AttentionList';
import { TabScreen } from '~/components/ui';
import { useHomeFigures } from '~/hooks/home/useHomeFigures';

export function HomeScreen(): ReactElement {
  const { rotaStatus, balances, safeCashOut, nextCloseDay } = useHomeFigures();
  return (
    <TabScreen>
      {rotaStatus ? <RotaHero status={rotaStatus} /> : <FirstUseHero />}
      <View className="flex-row flex-wrap gap-3">
        {balances.map((figures) => (
          <BalanceCard key={figures.balance} {...figures} />
        ))}
      </View>
      <CashOutCard safe={safeCashOut} />
      {rotaStatus && <QuickActions />}
      <AttentionList />
      <PeriodRows nextCloseDay={nextCloseDay} />
    </TabScreen>
  );
}
