import { CUSTOM_PRESET_ID, patternDaysSchema } from '~/domain/planning/rota/rotaForm';
import { ROTA_PRESETS, type RotaPattern } from '~/domain/planning/rota/rotaPattern';

/** The rota that Setup suggests a rate for. It is not stored. */
export interface RotaChoice {
  /** A preset's id, `CUSTOM_PRESET_ID`, or null while none is chosen. */
  id: string | null;
  daysOnText: string;
  daysOffText: string;
}

/** Returns the chosen pattern, without travel days, or null while it is incomplete or invalid. */
export function getChosenPattern(choice: RotaChoice): RotaPattern | null {
  const { daysOn, daysOff } =
    choice.id === CUSTOM_PRESET_ID
      ? {
          daysOn: patternDaysSchema.safeParse(choice.daysOnText).data,
          daysOff: patternDaysSchema.safeParse(choice.daysOffText).data,
        }
      : (ROTA_PRESETS.find((preset) => preset.id === choice.id) ?? {});
  return daysOn && daysOff
    ? { daysOn, daysOff, travelOutDays: 0, travelBackDays: 0, travelSource: 'daysOff' }
    : null;
}
