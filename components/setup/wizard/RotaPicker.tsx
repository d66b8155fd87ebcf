import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Field, NumberField } from '~/components/forms';
import { listPresetChoices } from '~/components/planning/rota/PatternFields';
import { ChoicePills } from '~/components/ui';
import { CUSTOM_PRESET_ID, patternDaysSchema } from '~/domain/planning/rota/rotaForm';
import type { RotaChoice } from '~/domain/profile/rotaChoice';
import { describeFieldError } from '~/hooks/forms/useField';
import { t } from '~/locales';

interface RotaPickerProps {
  rota: RotaChoice;
  onChange(rota: RotaChoice): void;
}

/** The rota is optional, so blank text is not an error. */
function describeDaysError(text: string): string | undefined {
  return text.trim() === ''
    ? undefined
    : describeFieldError(patternDaysSchema.safeParse(text).error?.issues[0]?.message);
}

export function RotaPicker({ rota, onChange }: RotaPickerProps): ReactElement {
  return (
    <>
      <Field label={t('setup.rota.label')} hint={rota.id ? undefined : t('setup.rota.hint')}>
        <ChoicePills
          label={t('setup.rota.label')}
          choices={listPresetChoices()}
          value={rota.id ?? undefined}
          onChange={(id) => onChange({ ...rota, id })}
        />
      </Field>
      {rota.id === CUSTOM_PRESET_ID && (
        <View className="flex-row gap-3">
          <View className="flex-1">
            <NumberField
              label={t('setup.rota.daysOn')}
              isInteger
              value={rota.daysOnText}
              error={describeDaysError(rota.daysOnText)}
              onChange={(daysOnText) => onChange({ ...rota, daysOnText })}
            />
          </View>
          <View className="flex-1">
            <NumberField
              label={t('setup.rota.daysOff')}
              isInteger
              value={rota.daysOffText}
              error={describeDaysError(rota.daysOffText)}
              onChange={(daysOffText) => onChange({ ...rota, daysOffText })}
            />
          </View>
        </View>
      )}
    </>
  );
}
