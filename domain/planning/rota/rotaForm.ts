import { z } from 'zod';

import { type DayNumber, toDayNumber, toIsoDate } from '~/domain/dates';
import { createIntegerSchema, dateSchema } from '~/domain/input';
import type { RotaPlan } from '~/domain/planning/rota/planRota';
import { MAX_PATTERN_DAYS, ROTA_PRESETS } from '~/domain/planning/rota/rotaPattern';
import { suggestFirstDay, suggestPattern } from '~/domain/planning/rota/suggestRota';
import type { Account } from '~/types/records';

export const CUSTOM_PRESET_ID = 'custom';

export const patternDaysSchema = createIntegerSchema(1, MAX_PATTERN_DAYS, 'patternDaysOutOfRange');

export const rotaFormSchema = z
  .object({
    presetId: z.string(),
    daysOn: patternDaysSchema,
    daysOff: patternDaysSchema,
    travelOutDays: z.number(),
    travelBackDays: z.number(),
    travelSource: z.enum(['daysOff', 'daysOn']),
    firstDate: dateSchema,
    monthCount: z.number(),
    existingEntries: z.enum(['keep', 'replace']),
  })
  .transform(({ presetId, firstDate, monthCount, existingEntries, ...pattern }): RotaPlan => ({
    pattern,
    firstDay: toDayNumber(firstDate),
    monthCount,
    existingEntries,
  }));

export type RotaFormValues = z.input<typeof rotaFormSchema>;

/** The route params that preselect a pattern: a preset's id, or custom days on and off. */
export type RotaPrefill = { preset?: string; daysOn?: string; daysOff?: string };

const customDaysSchema = z.object({ daysOn: patternDaysSchema, daysOff: patternDaysSchema });

/** Continues the logged rota for a year. A valid `prefill` overrides the days on and off. */
export function getDefaultRotaValues(
  account: Account,
  today: DayNumber,
  prefill: RotaPrefill
): RotaFormValues {
  const pattern = suggestPattern(account);
  const { daysOn, daysOff } =
    ROTA_PRESETS.find(({ id }) => id === prefill.preset) ??
    customDaysSchema.safeParse(prefill).data ??
    pattern;
  const preset = ROTA_PRESETS.find((other) => other.daysOn === daysOn && other.daysOff === daysOff);
  return {
    ...pattern,
    presetId: preset?.id ?? CUSTOM_PRESET_ID,
    daysOn: String(daysOn),
    daysOff: String(daysOff),
    firstDate: toIsoDate(suggestFirstDay(account, today)),
    monthCount: 12,
    existingEntries: 'keep',
  };
}
