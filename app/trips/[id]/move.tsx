import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingRecord } from '~/components/forms';
import { MoveForm } from '~/components/planning/move/MoveForm';
import { useAccount } from '~/hooks/useAccount';

export default function MoveCrewChangeRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const trip = useAccount().trips.find((candidate) => candidate.id === id);
  return trip ? <MoveForm trip={trip} /> : <MissingRecord />;
}
