import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RotaForm } from '~/components/planning/rota/RotaForm';

export default function PlanRotaRoute(): ReactElement {
  const { preset } = useLocalSearchParams<{ preset?: string }>();
  return <RotaForm presetId={preset} />;
}
