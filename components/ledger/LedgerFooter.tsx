import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner, Button, Text } from '~/components/ui';
import { useLedger } from '~/hooks/useLedger';
import { t } from '~/locales';

interface LedgerFooterProps {
  isListEmpty: boolean;
  onShowAllPeriods(): void;
}

/** What to do next when there is little to list, and the disclaimer. */
export function LedgerFooter({ isListEmpty, onShowAllPeriods }: LedgerFooterProps): ReactElement {
  const router = useRouter();
  const isFirstUse = useLedger().entries.length === 0;
  return (
    <>
      {isFirstUse && (
        <Banner
          tone="muted"
          title={t('ledger.firstUse.title')}
          message={t('ledger.firstUse.message')}>
          <Button
            isCompact
            label={t('ledger.firstUse.action')}
            onPress={() => router.push('/trips/add')}
          />
        </Banner>
      )}
      {isListEmpty && !isFirstUse && (
        <Banner tone="muted" title={t('ledger.empty.title')} message={t('ledger.empty.message')}>
          <Button
            isCompact
            variant="outlined"
            label={t('ledger.empty.action')}
            className="bg-background"
            onPress={onShowAllPeriods}
          />
        </Banner>
      )}
      <Text variant="caption" color="muted" className="mt-3 px-2 text-center">
        {t('common.disclaimer')}
      </Text>
    </>
  );
}
