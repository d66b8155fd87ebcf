import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Field, NumberField } from '~/components/forms';
import { type Choice, ChoicePills } from '~/components/ui';
import { CUSTOM_PRESET_ID } from '~/domain/planning/rota/rotaForm';
import { ROTA_PRESETS } from '~/domain/planning/rota/rotaPattern';
import { useField } from '~/hooks/forms/useField';
import type { RotaControl } from '~/hooks/planning/useRotaForm';
import { t } from '~/locales';

export function listPresetChoices(): Choice<string>[] {
  return [
    ...ROTA_PRESETS.map(({ id, unit }) => ({
      value: id,
      label: unit === 'days' ? t('planning.rota.presetInDays', { id }) : id,
    })),
    { value: CUSTOM_PRESET_ID, label: t('planning.rota.custom') },
  ];
}

export const PatternFields = memo(function PatternFields({
  control,
}: {
  control: RotaControl;
}): ReactElement {
  const presetId = useField(control, 'presetId');
  const daysOn = useField(control, 'daysOn');
  const daysOff = useField(control, 'daysOff');

  function choosePreset(id: string): void {
    presetId.onChange(id);
    const preset = ROTA_PRESETS.find((candidate) => candidate.id === id);
    if (preset) {
      daysOn.onChange(String(preset.daysOn));
      daysOff.onChange(String(preset.daysOff));
    }
  }

  return (
    <>
      <Field label={t('planning.rota.pattern')}>
        <ChoicePills
          label={t('planning.rota.pattern')}
          choices={listPresetChoices()}
          value={presetId.value}
          onChange={choosePreset}
        />
      </Field>
      {presetId.value === CUSTOM_PRESET_ID && (
        <View className="flex-row gap-3">
          <View className="flex-1">
            <NumberField
              label={t('planning.rota.daysOn')}
              isInteger
              selectTextOnFocus
              {...daysOn}
            />
          </View>
          <View className="flex-1">
            <NumberField
              label={t('planning.rota.daysOff')}
              isInteger
              selectTextOnFocus
              {...daysOff}
            />
          </View>
        </View>
      )}
    </>
  );
});
