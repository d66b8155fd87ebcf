import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { type Prefill, prefillSchema } from '~/domain/editing/schemas';
import type { Ledger } from '~/domain/ledger';
import { useLedger } from '~/hooks/useLedger';

/** Calls `suggest` once with the route's parameters, so that a sync never moves an open form. */
export function usePrefill<Result>(suggest: (ledger: Ledger, prefill: Prefill) => Result): Result {
  const ledger = useLedger();
  const params = useLocalSearchParams();
  const [result] = useState(() => suggest(ledger, prefillSchema.parse(params)));
  return result;
}
