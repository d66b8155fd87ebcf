import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { Banner, Button } from '~/components/ui';
import { toDecimalString } from '~/domain/amounts';
import { accrualRateSchema } from '~/domain/input';
import { MAX_ACCRUAL_RATE } from '~/domain/limits';
import { getBreakEvenRate, type RotaPattern } from '~/domain/planning/rota/rotaPattern';
import type { PayRuleValues } from '~/domain/profile/payRuleInput';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';

/** Offers the rate at which a cycle of `pattern` earns the leave that it uses. */
export function RateSuggestion({ pattern }: { pattern: RotaPattern }): ReactElement {
  const { formatExact } = useFormat();
  const { watch, setValue } = useFormContext<PayRuleValues>();
  const breakEven = getBreakEvenRate(pattern);
  const rate = formatExact(breakEven.rate);
  const typedRate = accrualRateSchema.safeParse(watch('accrualRate')).data;

  if (breakEven.isAboveLimit) {
    return (
      <Banner
        tone="warning"
        title={t('setup.rota.aboveLimit')}
        message={t('setup.rota.aboveLimitMessage', { rate, limit: formatExact(MAX_ACCRUAL_RATE) })}
      />
    );
  }

  const isInUse = typedRate === toDecimalString(breakEven.rate);
  return (
    <Banner
      tone={isInUse ? 'positive' : 'accent'}
      icon={isInUse ? 'check-circle' : 'scale-balance'}
      title={t('setup.rota.breakEven', { rate })}
      message={t('setup.rota.breakEvenMessage', {
        daysOn: t('common.days', { count: pattern.daysOn }),
        daysOff: t('common.days', { count: pattern.daysOff }),
      })}>
      {!isInUse && (
        <Button
          isCompact
          variant="outlined"
          className="bg-background"
          label={t('setup.rota.useRate', { rate })}
          onPress={() => setValue('accrualRate', rate, { shouldValidate: true })}
        />
      )}
    </Banner>
  );
}
