import type { ReactElement } from 'react';

import { Field } from '~/components/forms';
import { ChoicePills } from '~/components/ui';
import { MONTHS_PER_YEAR } from '~/domain/calendar/months';
import type { RotaPreview } from '~/domain/planning/rota/previewRota';
import { useField } from '~/hooks/forms/useField';
import type { RotaControl } from '~/hooks/planning/useRotaForm';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';

const MONTH_COUNTS = [6, 12, 24, 36];

interface LengthFieldProps {
  control: RotaControl;
  preview: RotaPreview | undefined;
}

export function LengthField({ control, preview }: LengthFieldProps): ReactElement {
  const { formatDate } = useFormat();
  const monthCount = useField(control, 'monthCount');
  const choices = MONTH_COUNTS.map((value) => ({
    value,
    label:
      value < MONTHS_PER_YEAR
        ? t('planning.rota.months', { count: value })
        : t('planning.rota.years', { count: value / MONTHS_PER_YEAR }),
  }));
  const hint =
    preview &&
    t('planning.rota.lengthHint', {
      count: preview.cycles.length,
      date: formatDate(preview.endDay),
    });
  return (
    <Field label={t('planning.rota.length')} hint={hint}>
      <ChoicePills label={t('planning.rota.length')} choices={choices} {...monthCount} />
    </Field>
  );
}
