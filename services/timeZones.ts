import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';

/** The IANA zones of one country that currently keep the same time. */
export interface TimeZoneGroup {
  name: string;
  /** Such as "Central European Time". */
  alternativeName: string;
  /** Every IANA name in the group, including `name` and former names such as `Europe/Kiev`. */
  group: string[];
  countryCode: string;
  mainCities: string[];
}

/** tzdb lists only the zones of countries, and many vessels keep UTC. */
const UTC_GROUP: TimeZoneGroup = {
  name: 'UTC',
  alternativeName: 'Coordinated Universal Time',
  group: ['UTC', 'Etc/UTC', 'GMT', 'Etc/GMT'],
  countryCode: '',
  mainCities: [],
};

export const TIME_ZONE_GROUPS: readonly TimeZoneGroup[] = [...rawTimeZones, UTC_GROUP];

export function findTimeZoneGroup(timeZone: string): TimeZoneGroup | undefined {
  return TIME_ZONE_GROUPS.find(({ group }) => group.includes(timeZone));
}

/**
 * Returns `timeZone` if this phone's `Intl` accepts it, else another name in its group that it
 * does accept, else null. Older phones know `Europe/Kyiv` only as `Europe/Kiev`.
 */
export function resolveTimeZone(timeZone: string): string | null {
  return isTimeZoneSupported(timeZone)
    ? timeZone
    : (findTimeZoneGroup(timeZone)?.group.find(isTimeZoneSupported) ?? null);
}

function isTimeZoneSupported(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}
