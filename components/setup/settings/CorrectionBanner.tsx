import type { ReactElement } from 'react';

import { Banner } from '~/components/ui';
import { toDayNumber } from '~/domain/dates';
import { getLastEffectiveDay, type PayRuleTarget } from '~/domain/profile/payRuleHistory';
import { useAccount } from '~/hooks/useAccount';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';

/** Says which days an edit of `target`'s rules recalculates. */
export function CorrectionBanner({ target }: { target: PayRuleTarget }): ReactElement {
  const { formatDate } = useFormat();
  const lastDay = getLastEffectiveDay(useAccount(), target);

  function getMessage(): string {
    if (target) {
      const date = formatDate(toDayNumber(target.effectiveDate));
      return t('setup.payRules.correctsFrom', { date });
    }
    return lastDay === Infinity
      ? t('setup.payRules.correctsAll')
      : t('setup.payRules.correctsUntil', { date: formatDate(lastDay) });
  }

  return <Banner tone="warning" icon="history" message={getMessage()} />;
}
