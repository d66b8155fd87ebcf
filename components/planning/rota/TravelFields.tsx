import { memo, type ReactElement } from 'react';

import { Field } from '~/components/forms';
import { ListGroup, SegmentedControl, Stepper } from '~/components/ui';
import { MAX_TRAVEL_DAYS } from '~/domain/limits';
import { useField } from '~/hooks/forms/useField';
import type { RotaControl } from '~/hooks/planning/useRotaForm';
import { t } from '~/locales';

const TRAVEL_SOURCES = ['daysOff', 'daysOn'] as const;

export const TravelFields = memo(function TravelFields({
  control,
}: {
  control: RotaControl;
}): ReactElement {
  const outDays = useField(control, 'travelOutDays');
  const backDays = useField(control, 'travelBackDays');
  const source = useField(control, 'travelSource');
  return (
    <>
      <ListGroup>
        <Stepper
          label={t('planning.rota.travelOutDays')}
          min={0}
          max={MAX_TRAVEL_DAYS}
          {...outDays}
        />
        <Stepper
          label={t('planning.rota.travelBackDays')}
          min={0}
          max={MAX_TRAVEL_DAYS}
          {...backDays}
        />
      </ListGroup>
      {outDays.value + backDays.value > 0 && (
        <Field label={t('planning.rota.travelSource')}>
          <SegmentedControl
            label={t('planning.rota.travelSource')}
            choices={TRAVEL_SOURCES.map((value) => ({
              value,
              label: t(`planning.rota.travelSources.${value}`),
            }))}
            {...source}
          />
        </Field>
      )}
    </>
  );
});
