import groupBy from 'lodash/groupBy';
import { z } from 'zod';

import type { RecordVersion } from '~/services/store/recordVersions';
import type { components } from '~/types/api';
import { LIST_KEYS, type ListRecordType, type RecordType } from '~/types/records';

/** Records grouped by type, as the API sends and receives them. An `Account` is one too. */
export type RecordSet = components['schemas']['PushRequest'];

export interface TypedRecord {
  recordType: RecordType;
  record: RecordVersion;
}

const LIST_TYPES = Object.keys(LIST_KEYS) as ListRecordType[];

// The server validates the other fields. These are the ones that sync itself reads.
const profileSchema = z.looseObject({ updatedAt: z.iso.datetime() });
const listSchema = z.array(profileSchema.extend({ id: z.string(), deleted: z.boolean() }));

export const recordSetSchema = z
  .object({
    profile: profileSchema.nullable(),
    ...Object.fromEntries(Object.values(LIST_KEYS).map((listKey) => [listKey, listSchema])),
  })
  .transform((recordSet) => flattenRecordSet(recordSet as RecordSet));

export function flattenRecordSet(recordSet: RecordSet): TypedRecord[] {
  const listedRecords = LIST_TYPES.flatMap((recordType) =>
    (recordSet[LIST_KEYS[recordType]] ?? []).map((record) => ({ recordType, record }))
  );
  const { profile } = recordSet;
  return profile ? [{ recordType: 'profile', record: profile }, ...listedRecords] : listedRecords;
}

export function toRecordSet(typedRecords: readonly TypedRecord[]): Required<RecordSet> {
  const recordsByType = groupBy(typedRecords, 'recordType');
  const lists = LIST_TYPES.map((recordType) => [
    LIST_KEYS[recordType],
    (recordsByType[recordType] ?? []).map(({ record }) => record),
  ]);
  return { profile: recordsByType.profile?.[0]?.record ?? null, ...Object.fromEntries(lists) };
}
