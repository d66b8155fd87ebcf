import type { ReactElement } from 'react';

import { Banner } from '~/components/ui';
import { isDisplayedNegative } from '~/domain/amounts';
import type { RotaPreview } from '~/domain/planning/rota/previewRota';
import { getBreakEvenRate, type RotaPattern } from '~/domain/planning/rota/rotaPattern';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';

interface BelowZeroBannerProps {
  pattern: RotaPattern;
  preview: RotaPreview;
}

/** Renders nothing when the plan keeps the days-off balance at zero or above. */
export function BelowZeroBanner({ pattern, preview }: BelowZeroBannerProps): ReactElement | null {
  const { formatAmount, formatDate, formatExact } = useFormat();
  const { day, balance } = preview.lowestBalance;
  if (!isDisplayedNegative(balance)) return null;

  const sentences: string[] = [
    t('planning.rota.belowZero', { balance: formatAmount(balance), date: formatDate(day) }),
  ];
  if (preview.changePerCycle < 0) {
    const { rate, isAboveLimit } = getBreakEvenRate(pattern);
    sentences.push(
      isAboveLimit
        ? t('planning.rota.breakEvenAboveLimit')
        : t('planning.rota.breakEven', { rate: formatExact(rate) })
    );
  }
  return (
    <Banner
      tone="warning"
      title={t('planning.rota.belowZeroTitle')}
      message={sentences.join(' ')}
    />
  );
}
