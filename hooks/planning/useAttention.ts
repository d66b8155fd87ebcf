import { useMemo, useRef } from 'react';

import { type Attention, getAttention } from '~/domain/attention';
import { fillUnloggedDays } from '~/domain/planning/homeLeave';
import { useLedger } from '~/hooks/useLedger';
import { useSaveWithUndo } from '~/hooks/useSaveWithUndo';
import { useServices } from '~/hooks/useServices';
import { useSnackbar } from '~/hooks/useSnackbar';
import { t } from '~/locales';

export function useAttention(): Attention & { fillGaps(): Promise<void> } {
  const ledger = useLedger();
  const { createId, haptics } = useServices();
  const saveWithUndo = useSaveWithUndo();
  const showSnackbar = useSnackbar();
  const attention = useMemo(() => getAttention(ledger), [ledger]);
  // A second tap before the next render would log the same days twice.
  const filledAttentionRef = useRef<Attention | null>(null);

  async function fillGaps(): Promise<void> {
    if (filledAttentionRef.current === attention) return;
    filledAttentionRef.current = attention;
    try {
      const changes = fillUnloggedDays(ledger.account, attention.gaps, createId);
      const message = t('planning.attention.filled', { count: attention.unloggedDayCount });
      await saveWithUndo(changes, message);
      haptics.signalSuccess();
    } catch {
      filledAttentionRef.current = null;
      showSnackbar({ message: t('planning.attention.fillFailed') });
    }
  }

  return { ...attention, fillGaps };
}
