import { z } from 'zod';

import { withErrorCode } from '~/domain/input';
import type { Profile } from '~/types/records';

/** An empty string is an unanswered field. A null `regionCode` means nationwide holidays only. */
export type RegionValues = Pick<Profile, 'countryCode' | 'regionCode' | 'timeZone'>;

export const regionSchema: z.ZodType<RegionValues, RegionValues> = z
  .object({
    countryCode: z.string().min(1, withErrorCode('countryRequired')),
    regionCode: z.string().min(1, withErrorCode('regionRequired')).nullable(),
    timeZone: z.string().min(1, withErrorCode('timeZoneRequired')),
  })
  // Another device can change one of the two codes while the form holds an edit of the other.
  .transform((values) => ({
    ...values,
    regionCode: values.regionCode?.startsWith(`${values.countryCode}-`) ? values.regionCode : null,
  }));
