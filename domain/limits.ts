import { ONE_DAY, type Amount } from './amounts';
import { toDayNumber } from './dates';

// The server enforces the same limits. Lengths count Unicode code points on both sides.

export const MIN_DAY = toDayNumber('2000-01-01');
export const MAX_DAY = toDayNumber('2099-12-31');
export const MAX_RANGE_DAYS = 366;
export const MAX_TRAVEL_DAYS = 3;

/** The largest magnitude of any amount, positive or negative. */
export const MAX_AMOUNT: Amount = 9999 * ONE_DAY;
export const MAX_ACCRUAL_RATE: Amount = 2 * ONE_DAY;

export const MIN_PERIOD_DAYS = 7;
export const MAX_PERIOD_DAYS = 62;
export const MAX_CLOSE_DAY_OF_MONTH = 31;
export const MAX_CLOSE_REMINDER_LEAD_DAYS = 7;

/** Applies to notes and to adjustment reasons. */
export const MAX_NOTE_LENGTH = 500;
export const MAX_TITLE_LENGTH = 100;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
