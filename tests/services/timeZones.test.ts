import { getDefaultRegion, getStoredTimeZone } from '~/services/regionDefaults';
import { resolveTimeZone, TIME_ZONE_GROUPS } from '~/services/timeZones';
import { BRITISH_LOCALE } from '~/tests/support/locales';
import { removeTimeZones } from '~/tests/support/removeTimeZones';

afterEach(() => jest.restoreAllMocks());

describe('resolveTimeZone', () => {
  it('keeps a name that the phone accepts', () => {
    expect(resolveTimeZone('Asia/Calcutta')).toBe('Asia/Calcutta');
  });

  it('falls back to the former name on an older phone', () => {
    removeTimeZones('Europe/Kyiv');

    expect(resolveTimeZone('Europe/Kyiv')).toBe('Europe/Kiev');
  });

  it('returns null when the phone accepts no name in the group', () => {
    removeTimeZones('Europe/Oslo');

    expect(resolveTimeZone('Europe/Oslo')).toBeNull();
  });
});

describe('getStoredTimeZone', () => {
  it('prefers the phone’s own name for the chosen zone', () => {
    const locale = { ...BRITISH_LOCALE, timeZone: 'Asia/Calcutta' };

    expect(getStoredTimeZone('Asia/Kolkata', locale)).toBe('Asia/Calcutta');
  });

  it('stores the listed name of any other zone', () => {
    expect(getStoredTimeZone('Asia/Kolkata', BRITISH_LOCALE)).toBe('Asia/Kolkata');
  });
});

describe('getDefaultRegion', () => {
  it('takes the country from the time zone when the phone has no region', () => {
    const locale = { ...BRITISH_LOCALE, countryCode: null, timeZone: 'Europe/Kiev' };

    expect(getDefaultRegion(locale)).toEqual({
      countryCode: 'UA',
      regionCode: null,
      timeZone: 'Europe/Kiev',
    });
  });

  it('leaves the country unanswered when nothing names one', () => {
    const locale = { ...BRITISH_LOCALE, countryCode: '419', timeZone: 'UTC' };

    expect(getDefaultRegion(locale)).toEqual({
      countryCode: '',
      regionCode: null,
      timeZone: 'UTC',
    });
  });

  it('leaves a zone that is not an IANA name unanswered', () => {
    expect(getDefaultRegion({ ...BRITISH_LOCALE, timeZone: 'GMT+08:00' }).timeZone).toBe('');
  });
});

it('lists each zone name in one group only', () => {
  const names = TIME_ZONE_GROUPS.flatMap(({ group }) => group);

  expect(new Set(names).size).toBe(names.length);
});
