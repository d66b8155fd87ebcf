export interface DeviceLocale {
  /** BCP 47 tag without extensions, such as `en-GB`. */
  languageTag: string;
  /** ISO 3166-1 alpha-2 code of the phone's region setting. */
  countryCode: string | null;
  decimalSeparator: string;
  groupSeparator: string;
  /** 0 is Sunday. */
  firstWeekday: number;
  uses24HourClock: boolean;
  timeZone: string;
}
