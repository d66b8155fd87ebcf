import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { AppState } from 'react-native';

import { type DayNumber, getDayInTimeZone } from '~/domain/dates';
import { useOptionalAccount } from '~/hooks/useAccount';
import { useServices } from '~/hooks/useServices';
import { resolveTimeZone } from '~/services/timeZones';

const CLOCK_CHECK_INTERVAL_MS = 15_000;

export const TodayContext = createContext<DayNumber | null>(null);

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

export function TodayProvider({ children }: PropsWithChildren): ReactElement {
  const { clock, getLocale } = useServices();
  const profileTimeZone = useOptionalAccount()?.profile.timeZone;
  const timeZone = useMemo(
    () => (profileTimeZone && resolveTimeZone(profileTimeZone)) ?? getLocale().timeZone,
    [profileTimeZone, getLocale]
  );
  const today = useSyncExternalStore(subscribeToClock, () =>
    getDayInTimeZone(clock.now(), timeZone)
  );
  return <TodayContext value={today}>{children}</TodayContext>;
}
