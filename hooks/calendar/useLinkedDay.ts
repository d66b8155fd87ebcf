import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { toDayNumber, type DayNumber } from '~/domain/dates';
import { dateSchema } from '~/domain/input';

/** Passes the route's `date` to `onLink`, then clears it so that the same link works again. */
export function useLinkedDay(onLink: (day: DayNumber) => void): void {
  const navigation = useNavigation<{ setParams(params: { date: undefined }): void }>();
  const date = dateSchema.safeParse(useLocalSearchParams().date).data;
  const handleLink = useEffectEvent(onLink);

  useEffect(() => {
    if (date) {
      handleLink(toDayNumber(date));
      navigation.setParams({ date: undefined });
    }
  }, [date, navigation]);
}
