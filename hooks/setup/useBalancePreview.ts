import type { FigureProps } from '~/components/ui';
import { isDisplayedNegative } from '~/domain/amounts';
import { BALANCE_KINDS, buildLedger, getBalance } from '~/domain/ledger';
import { applyChanges } from '~/domain/recordChanges';
import { useFormat } from '~/hooks/useFormat';
import { useLedger } from '~/hooks/useLedger';
import { t } from '~/locales';
import type { RecordChange } from '~/types/records';

/** Returns today's balances after `changes`, which is null while the form is invalid. */
export function useBalancePreview(changes: RecordChange[] | null): FigureProps[] {
  const ledger = useLedger();
  const { formatAmount } = useFormat();
  const { account, today } = ledger;
  const previewLedger = changes && buildLedger(applyChanges(account, changes), today);

  return BALANCE_KINDS.map((balance): FigureProps => {
    const todayLabel = t(`setup.preview.${balance}.today`);
    if (!previewLedger) {
      return { label: todayLabel, value: t('setup.preview.unknown'), color: 'muted' };
    }
    const previewAmount = getBalance(previewLedger, balance, today);
    const value = formatAmount(previewAmount);
    const previousValue = formatAmount(getBalance(ledger, balance, today));
    const isChanged = value !== previousValue;
    return {
      label: isChanged ? t(`setup.preview.${balance}.changed`, { previousValue }) : todayLabel,
      value,
      color: isDisplayedNegative(previewAmount) ? 'negative' : 'text',
    };
  });
}
