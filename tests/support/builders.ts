import type {
  Account,
  Activity,
  Adjustment,
  CalendarEvent,
  CashOut,
  Leave,
  PayRuleChange,
  PayslipCheck,
  Profile,
  Trip,
} from '~/types/records';

const UPDATED_AT = '2027-01-01T00:00:00.000Z';

const PAY_RULES = {
  accrualRate: '1',
  vacationPerPeriod: '0',
  periodType: 'monthly',
  periodDays: null,
  periodAnchor: '2027-01-25',
  closeDayOfMonth: 25,
} as const;

let idCount = 0;

/** Returns a valid UUID. Successive ids sort in creation order. */
export function createTestId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

function buildSyncFields() {
  return { id: createTestId(), updatedAt: UPDATED_AT, deleted: false };
}

/** Rate 1, no vacation credit, a monthly close on the 25th, and zero balances on 2027-01-01. */
export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    ...PAY_RULES,
    openingDaysOff: '0',
    openingVacation: '0',
    openingDate: '2027-01-01',
    openingFromPayslip: false,
    countryCode: 'GB',
    regionCode: null,
    timeZone: 'Europe/London',
    closeReminderLeadDays: 1,
    closeReminderOn: true,
    eventRemindersOn: true,
    createdAt: UPDATED_AT,
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

/** 1 to 14 March 2027, without travel days. */
export function buildTrip(overrides: Partial<Trip> = {}): Trip {
  return {
    ...buildSyncFields(),
    startDate: '2027-03-01',
    endDate: '2027-03-14',
    travelOutDays: 0,
    travelBackDays: 0,
    note: '',
    ...overrides,
  };
}

/** Home leave from 15 to 19 March 2027. */
export function buildLeave(overrides: Partial<Leave> = {}): Leave {
  return {
    ...buildSyncFields(),
    kind: 'home',
    startDate: '2027-03-15',
    endDate: '2027-03-19',
    note: '',
    ...overrides,
  };
}

/** Neutral training from 22 to 24 March 2027. */
export function buildActivity(overrides: Partial<Activity> = {}): Activity {
  return {
    ...buildSyncFields(),
    kind: 'training',
    effect: 'neutral',
    startDate: '2027-03-22',
    endDate: '2027-03-24',
    note: '',
    ...overrides,
  };
}

export function buildCashOut(overrides: Partial<CashOut> = {}): CashOut {
  return { ...buildSyncFields(), date: '2027-03-20', days: '1', note: '', ...overrides };
}

export function buildAdjustment(overrides: Partial<Adjustment> = {}): Adjustment {
  return {
    ...buildSyncFields(),
    date: '2027-03-20',
    balance: 'daysOff',
    amount: '1',
    reason: 'Payroll correction',
    ...overrides,
  };
}

/** An all-day event on 20 March 2027, without a reminder. */
export function buildEvent(overrides: Partial<CalendarEvent> = {}): CalendarEvent {
  return {
    ...buildSyncFields(),
    title: 'Medical',
    startDate: '2027-03-20',
    endDate: '2027-03-20',
    allDay: true,
    time: null,
    reminderOffsetMin: null,
    note: '',
    ...overrides,
  };
}

/** The rules of `buildProfile`, effective from 1 July 2027. */
export function buildPayRuleChange(overrides: Partial<PayRuleChange> = {}): PayRuleChange {
  return { ...buildSyncFields(), ...PAY_RULES, effectiveDate: '2027-07-01', ...overrides };
}

export function buildPayslipCheck(overrides: Partial<PayslipCheck> = {}): PayslipCheck {
  return {
    ...buildSyncFields(),
    closeDate: '2027-03-25',
    daysOff: '0',
    vacation: null,
    note: '',
    ...overrides,
  };
}

/** `overrides.profile` may be a whole profile or only the fields that differ. */
export function buildAccount(
  overrides: Partial<Omit<Account, 'profile'>> & { profile?: Partial<Profile> } = {}
): Account {
  return {
    trips: [],
    leaves: [],
    cashOuts: [],
    adjustments: [],
    events: [],
    activities: [],
    payRuleChanges: [],
    payslipChecks: [],
    ...overrides,
    profile: buildProfile(overrides.profile),
  };
}
