import { useMemo } from 'react';

import { useOptionalAccount } from './useAccount';
import { useServices } from './useServices';

import { resolveTimeZone } from '~/services/timeZones';

/** Returns the profile's time zone under a name that this phone knows, else the phone's own. */
export function useTimeZone(): string {
  const { getLocale } = useServices();
  const profileTimeZone = useOptionalAccount()?.profile.timeZone;
  return useMemo(
    () => (profileTimeZone && resolveTimeZone(profileTimeZone)) ?? getLocale().timeZone,
    [profileTimeZone, getLocale]
  );
}
