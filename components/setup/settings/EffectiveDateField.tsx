import type { ReactElement } from 'react';

import { DateField } from '~/components/forms';
import { Banner } from '~/components/ui';
import {
  getLastEffectiveDay,
  listReplacedChanges,
  type PayRuleTarget,
} from '~/domain/profile/payRuleHistory';
import { useAccount } from '~/hooks/useAccount';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';

interface EffectiveDateFieldProps {
  target: NonNullable<PayRuleTarget>;
  onChange(effectiveDate: string): void;
}

/** The first day of a pay rule change, and how it relates to the other changes. */
export function EffectiveDateField({ target, onChange }: EffectiveDateFieldProps): ReactElement {
  const account = useAccount();
  const { formatDate } = useFormat();
  const lastDay = getLastEffectiveDay(account, target);
  const hint =
    lastDay === Infinity
      ? t('setup.payRules.effectiveHint')
      : t('setup.payRules.effectiveUntilHint', { date: formatDate(lastDay) });

  return (
    <>
      <DateField
        label={t('setup.payRules.effectiveDate')}
        value={target.effectiveDate}
        hint={hint}
        onChange={onChange}
      />
      {listReplacedChanges(account, target).length > 0 && (
        <Banner tone="warning" message={t('setup.payRules.replaces')} />
      )}
    </>
  );
}
