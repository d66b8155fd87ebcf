import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import { createOpeningSchema } from '~/domain/profile/openingInput';
import { payPeriodSchema, rateSchema, vacationCreditSchema } from '~/domain/profile/payRuleInput';
import { regionSchema } from '~/domain/profile/regionInput';
import {
  getDefaultSetupValues,
  getSetupOpeningContext,
  type SetupValues,
} from '~/domain/profile/setupInput';
import { useFormat } from '~/hooks/useFormat';
import { useServices } from '~/hooks/useServices';
import { useToday } from '~/hooks/useToday';
import { getDefaultRegion } from '~/services/regionDefaults';

export const SETUP_STEPS = ['region', 'rate', 'period', 'opening', 'summary'] as const;

export type SetupStep = (typeof SETUP_STEPS)[number];

export interface SetupForm {
  form: UseFormReturn<SetupValues>;
  step: SetupStep;
  /** Validates the current step's fields, and advances if they are valid. */
  goForward(): void;
  goBack(): void;
}

function getStepSchema(
  step: SetupStep,
  values: SetupValues,
  nowMs: number
): z.ZodType<unknown, FieldValues> {
  switch (step) {
    case 'region':
      return regionSchema;
    case 'rate':
      return rateSchema;
    case 'period':
      return payPeriodSchema.and(vacationCreditSchema);
    case 'opening':
    case 'summary':
      return createOpeningSchema(getSetupOpeningContext(values, nowMs));
  }
}

/** One form holds the answers of all steps. A step is reached only through the ones before it. */
export function useSetupForm(): SetupForm {
  const { clock } = useServices();
  const { locale } = useFormat();
  const today = useToday();
  const [step, setStep] = useState<SetupStep>(SETUP_STEPS[0]);
  const [defaultValues] = useState(() => getDefaultSetupValues(getDefaultRegion(locale), today));
  const form = useForm<SetupValues>({
    defaultValues,
    resolver: (values, context, options) => {
      const schema = getStepSchema(step, values, clock.now()) as z.ZodType<unknown, SetupValues>;
      return zodResolver(schema, undefined, { raw: true })(values, context, options);
    },
  });

  function moveBy(stepCount: number): void {
    Keyboard.dismiss();
    // Clears the submit state, so that the next step shows no error before its own Continue.
    form.reset(form.getValues());
    setStep(SETUP_STEPS[SETUP_STEPS.indexOf(step) + stepCount] ?? step);
  }

  return {
    form,
    step,
    goForward: form.handleSubmit(() => moveBy(1)),
    goBack: () => moveBy(-1),
  };
}
