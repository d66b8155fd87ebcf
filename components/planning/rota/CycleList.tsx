import isEqual from 'lodash/isEqual';
import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button, ListGroup, ListRow, Text } from '~/components/ui';
import { isDisplayedNegative } from '~/domain/amounts';
import type { CyclePreview } from '~/domain/planning/rota/previewRota';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';

const COLLAPSED_CYCLE_COUNT = 4;

export function CycleList({ cycles }: { cycles: CyclePreview[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCycles = isExpanded ? cycles : cycles.slice(0, COLLAPSED_CYCLE_COUNT);
  return (
    <ListGroup title={t('planning.rota.cycles')}>
      {visibleCycles.map((cycle, index) => (
        <CycleRow key={cycle.startDay} cycle={cycle} number={index + 1} />
      ))}
      {visibleCycles.length < cycles.length && (
        <Button
          variant="text"
          label={t('planning.rota.showAllCycles', { count: cycles.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}

interface CycleRowProps {
  cycle: CyclePreview;
  number: number;
}

const CycleRow = memo(function CycleRow({ cycle, number }: CycleRowProps): ReactElement {
  const { formatAmount, formatChange, formatDayRange } = useFormat();
  const range = formatDayRange(cycle);
  const balance = formatAmount(cycle.closingBalance);
  const change = formatChange(cycle.change);
  const figures = (
    <View className="items-end">
      <Text
        variant="strong"
        isTabular
        color={isDisplayedNegative(cycle.closingBalance) ? 'negative' : 'text'}>
        {balance}
      </Text>
      <Text variant="caption" color="muted" isTabular>
        {change}
      </Text>
    </View>
  );
  return (
    <View
      accessible
      role="group"
      aria-label={t('planning.rota.cycleLabel', { number, range, change, balance })}>
      <ListRow label={t('planning.rota.cycle', { number })} caption={range} trailing={figures} />
    </View>
  );
}, isEqual);
