import omit from 'lodash/omit';
import { z } from 'zod';

import {
  adjustmentAmountSchema,
  cashOutDaysSchema,
  checkDateRange,
  checkTravelDays,
  dateSchema,
  noteSchema,
  reasonSchema,
} from '~/domain/input';
import { BALANCE_KINDS } from '~/domain/ledger';
import { MAX_TRAVEL_DAYS } from '~/domain/limits';
import type { RecordDraft } from '~/types/records';

export type RangeRecordType = 'trip' | 'leave' | 'activity';
export type EntryRecordType = RangeRecordType | 'cashOut' | 'adjustment';

/** The fields that a user edits. An amount is typed text until its schema has parsed it. */
export type EntryFields<Type extends EntryRecordType> = Omit<RecordDraft<Type>, 'id' | 'deleted'>;

export const LEAVE_KINDS = ['home', 'vacation'] as const;
export const ACTIVITY_KINDS = ['training', 'sick', 'standby', 'unpaid'] as const;
export const ACTIVITY_EFFECTS = ['earns', 'neutral', 'uses'] as const;

const rangeShape = { startDate: dateSchema, endDate: dateSchema, note: noteSchema };
const travelDaysSchema = z.int().min(0).max(MAX_TRAVEL_DAYS);

export const ENTRY_SCHEMAS: {
  [Type in EntryRecordType]: z.ZodType<EntryFields<Type>, EntryFields<Type>>;
} = {
  trip: z
    .object({ ...rangeShape, travelOutDays: travelDaysSchema, travelBackDays: travelDaysSchema })
    .superRefine(checkDateRange)
    .superRefine(checkTravelDays),
  leave: z.object({ ...rangeShape, kind: z.enum(LEAVE_KINDS) }).superRefine(checkDateRange),
  activity: z
    .object({ ...rangeShape, kind: z.enum(ACTIVITY_KINDS), effect: z.enum(ACTIVITY_EFFECTS) })
    .superRefine(checkDateRange),
  cashOut: z.object({ date: dateSchema, days: cashOutDaysSchema, note: noteSchema }),
  adjustment: z.object({
    date: dateSchema,
    balance: z.enum(BALANCE_KINDS),
    amount: adjustmentAmountSchema,
    reason: reasonSchema,
  }),
};

function ignoreInvalid<Value>(schema: z.ZodType<Value>): z.ZodType<Value | undefined> {
  return schema.optional().catch(undefined);
}

/** The route parameters of the add screens. They are untrusted, so an invalid one is dropped. */
export const prefillSchema = z
  .object({
    startDate: ignoreInvalid(dateSchema),
    endDate: ignoreInvalid(dateSchema),
    kind: ignoreInvalid(z.enum(LEAVE_KINDS)),
    date: ignoreInvalid(dateSchema),
    balance: ignoreInvalid(z.enum(BALANCE_KINDS)),
    amount: ignoreInvalid(adjustmentAmountSchema),
    reason: ignoreInvalid(z.string()),
  })
  .partial();

export type Prefill = z.output<typeof prefillSchema>;

/** Returns the editable fields of a stored record. */
export function getEntryFields<Item extends { id: string; deleted: boolean; updatedAt: string }>(
  record: Item
): Omit<Item, 'id' | 'deleted' | 'updatedAt'> {
  return omit(record, ['id', 'deleted', 'updatedAt']);
}
