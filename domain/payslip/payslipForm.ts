import { z } from 'zod';

import { noteSchema, optionalAmountSchema, withErrorCode } from '~/domain/input';

export const payslipFormSchema = z
  .object({ daysOff: optionalAmountSchema, vacation: optionalAmountSchema, note: noteSchema })
  .refine(({ daysOff, vacation }) => daysOff !== null || vacation !== null, {
    ...withErrorCode('payslipFigureRequired'),
    path: ['daysOff'],
  });

export type PayslipFormValues = z.input<typeof payslipFormSchema>;
export type PayslipFields = z.output<typeof payslipFormSchema>;

/** Returns the decimal string that `text` gives, or null while it is blank or invalid. */
export function parseFigure(text: string): string | null {
  return optionalAmountSchema.safeParse(text).data ?? null;
}
