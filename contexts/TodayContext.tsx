import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useSyncExternalStore,
} from 'react';
import { AppState } from 'react-native';

import { type DayNumber, getDayInTimeZone } from '~/domain/dates';
import { useServices } from '~/hooks/useServices';
import { useTimeZone } from '~/hooks/useTimeZone';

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
  const { clock } = useServices();
  const timeZone = useTimeZone();
  const today = useSyncExternalStore(subscribeToClock, () =>
    getDayInTimeZone(clock.now(), timeZone)
  );
  return <TodayContext value={today}>{children}</TodayContext>;
}
