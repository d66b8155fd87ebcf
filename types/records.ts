import type { components } from '~/types/api';

type Schemas = components['schemas'];

export type Profile = Schemas['Profile'];
export type Trip = Schemas['Trip'];
export type Leave = Schemas['Leave'];
export type CashOut = Schemas['CashOut'];
export type Adjustment = Schemas['Adjustment'];
export type CalendarEvent = Schemas['Event'];
export type Activity = Schemas['Activity'];
export type PayRuleChange = Schemas['PayRuleChange'];
export type PayslipCheck = Schemas['PayslipCheck'];

export interface RecordByType {
  profile: Profile;
  trip: Trip;
  leave: Leave;
  cashOut: CashOut;
  adjustment: Adjustment;
  event: CalendarEvent;
  activity: Activity;
  payRuleChange: PayRuleChange;
  payslipCheck: PayslipCheck;
}

export type RecordType = keyof RecordByType;

/** The record types that have an `id` and a `deleted` flag. */
export type ListRecordType = Exclude<RecordType, 'profile'>;

/** One user's records, without tombstones. */
export interface Account {
  profile: Profile;
  trips: Trip[];
  leaves: Leave[];
  cashOuts: CashOut[];
  adjustments: Adjustment[];
  events: CalendarEvent[];
  activities: Activity[];
  payRuleChanges: PayRuleChange[];
  payslipChecks: PayslipCheck[];
}

/** The `Account` and sync payload key that lists each record type. */
export const LIST_KEYS = {
  trip: 'trips',
  leave: 'leaves',
  cashOut: 'cashOuts',
  adjustment: 'adjustments',
  event: 'events',
  activity: 'activities',
  payRuleChange: 'payRuleChanges',
  payslipCheck: 'payslipChecks',
} as const satisfies Record<ListRecordType, keyof Account>;

/** A record's content before the store assigns `updatedAt`. */
export type RecordDraft<T extends RecordType> = Omit<RecordByType[T], 'updatedAt'>;

/** The new content of one record. A deletion is the record with `deleted: true`. */
export type RecordChange<T extends RecordType = RecordType> = {
  [Type in T]: { recordType: Type; record: RecordDraft<Type> };
}[T];
