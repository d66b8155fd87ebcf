import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RotaForm } from '~/components/planning/rota/RotaForm';
import type { RotaPrefill } from '~/domain/planning/rota/rotaForm';

export default function PlanRotaRoute(): ReactElement {
  return <RotaForm prefill={useLocalSearchParams<RotaPrefill>()} />;
}
