import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { PayRuleRows } from '~/components/setup/fields/PayRuleRows';
import { PayRuleHistory } from '~/components/setup/settings/PayRuleHistory';
import { Button, StackScreen, Text } from '~/components/ui';
import { getPayRules } from '~/domain/ledger';
import { useLedger } from '~/hooks/useLedger';
import { t } from '~/locales';

export default function PayRulesScreen(): ReactElement {
  const router = useRouter();
  const { schedule, today, nextCloseDay } = useLedger();
  return (
    <StackScreen title={t('setup.payRules.title')}>
      <PayRuleRows
        title={t('setup.payRules.current')}
        fields={getPayRules(schedule, today).fields}
        nextCloseDay={nextCloseDay}
      />
      <Button label={t('setup.payRules.change')} onPress={() => router.push('/pay-rules/add')} />
      <PayRuleHistory />
      <Text variant="caption" color="muted">
        {t('setup.payRules.historyHint')}
      </Text>
    </StackScreen>
  );
}
