import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { toDayNumber, type DayNumber } from '~/domain/dates';
import { dateSchema } from '~/domain/input';

/**
 * Passes each new `date` of the route to `onLink`. The returned function clears `date`, so that the
 * same link works again. It cannot run in the effect: a navigator that is mounting discards it.
 */
export function useLinkedDay(onLink: (day: DayNumber) => void): () => void {
  const navigation = useNavigation<{ setParams(params: { date: undefined }): void }>();
  const date = dateSchema.safeParse(useLocalSearchParams().date).data;
  const handleLink = useEffectEvent(onLink);

  useEffect(() => {
    if (date) {
      handleLink(toDayNumber(date));
    }
  }, [date]);

  return () => {
    if (date) {
      navigation.setParams({ date: undefined });
    }
  };
}
