import { isDayInRange, toDayNumber, type DayRange } from '~/domain/dates';

export interface Holiday {
  date: string;
  /** The name in the country's own language. */
  localName: string;
  /** The English name. */
  name: string;
}

export function listHolidays(holidays: readonly Holiday[], range: DayRange): Holiday[] {
  return holidays.filter((holiday) => isDayInRange(toDayNumber(holiday.date), range));
}
