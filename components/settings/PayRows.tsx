import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '~/components/ui';
import { toAmount } from '~/domain/amounts';
import { getPayRules } from '~/domain/ledger';
import { useRegionNames } from '~/hooks/setup/useRegionNames';
import { useFormat } from '~/hooks/useFormat';
import { useLedger } from '~/hooks/useLedger';
import { t } from '~/locales';
import { describePayRules } from '~/locales/setupText';

/** The answers from Setup, each with its current value. */
export function PayRows(): ReactElement {
  const router = useRouter();
  const format = useFormat();
  const { account, schedule, today } = useLedger();
  const { openingDaysOff, openingVacation } = account.profile;
  const { countryName, regionName, timeZoneName } = useRegionNames(account.profile);

  return (
    <ListGroup title={t('settings.groups.pay')}>
      <ListRow
        icon="calculator-variant"
        tone="onboard"
        label={t('settings.payRules')}
        caption={describePayRules(getPayRules(schedule, today).fields, format)}
        onPress={() => router.navigate('/settings/pay-rules')}
      />
      <ListRow
        icon="scale-balance"
        tone="home"
        label={t('settings.openingBalances.label')}
        caption={t('settings.openingBalances.caption', {
          daysOff: format.formatAmount(toAmount(openingDaysOff)),
          vacation: format.formatAmount(toAmount(openingVacation)),
        })}
        onPress={() => router.navigate('/settings/opening-balances')}
      />
      <ListRow
        icon="earth"
        tone="vacation"
        label={t('settings.region.label')}
        caption={t('settings.region.caption', {
          region: regionName ?? countryName,
          city: timeZoneName,
        })}
        onPress={() => router.navigate('/settings/region')}
      />
    </ListGroup>
  );
}
