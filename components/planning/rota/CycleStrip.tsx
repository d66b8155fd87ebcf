import type { ReactElement } from 'react';

import { Field } from '~/components/forms';
import { BandStrip } from '~/components/planning/BandStrip';
import type { Band } from '~/domain/calendar/bands';
import { getCycleDayCounts, type RotaPattern } from '~/domain/planning/rota/rotaPattern';
import { t } from '~/locales';

/** One cycle of `pattern`, to scale. */
export function CycleStrip({ pattern }: { pattern: RotaPattern }): ReactElement {
  const { tripDays, onBoardDays, leaveDays } = getCycleDayCounts(pattern);
  const lastDayOnBoard = pattern.travelOutDays + onBoardDays;
  const range = { startDay: 1, endDay: tripDays + leaveDays };
  const bands: Band[] = [
    { kind: 'travel', startDay: 1, endDay: pattern.travelOutDays },
    { kind: 'onBoard', startDay: pattern.travelOutDays + 1, endDay: lastDayOnBoard },
    { kind: 'travel', startDay: lastDayOnBoard + 1, endDay: tripDays },
    { kind: 'home', startDay: tripDays + 1, endDay: range.endDay },
  ];
  const summary = t('planning.rota.cycleSummary', {
    away: t('common.days', { count: tripDays }),
    home: t('common.days', { count: leaveDays }),
  });
  return (
    <Field hint={summary}>
      <BandStrip
        label={t('planning.rota.perCycle')}
        range={range}
        bands={bands.filter((band) => band.startDay <= band.endDay)}
      />
    </Field>
  );
}
