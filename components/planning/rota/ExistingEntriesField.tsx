import type { ReactElement } from 'react';

import { Field } from '~/components/forms';
import { ChoiceList } from '~/components/ui';
import { useField } from '~/hooks/forms/useField';
import type { RotaControl } from '~/hooks/planning/useRotaForm';
import { t } from '~/locales';

const OPTIONS = ['keep', 'replace'] as const;

export function ExistingEntriesField({ control }: { control: RotaControl }): ReactElement {
  const existingEntries = useField(control, 'existingEntries');
  const choices = OPTIONS.map((value) => ({
    value,
    label: t(`planning.rota.${value}`),
    caption: t(`planning.rota.${value}Caption`),
  }));
  return (
    <Field label={t('planning.rota.existing')}>
      <ChoiceList label={t('planning.rota.existing')} choices={choices} {...existingEntries} />
    </Field>
  );
}
