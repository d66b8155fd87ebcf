import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Field } from '~/components/forms';
import { PayPeriodFields } from '~/components/setup/fields/PayPeriodFields';
import { RateField } from '~/components/setup/fields/RateField';
import { VacationCreditField } from '~/components/setup/fields/VacationCreditField';
import { toDayNumber } from '~/domain/dates';
import { getLastEffectiveDay, type PayRuleTarget } from '~/domain/profile/payRuleHistory';
import { useLedger } from '~/hooks/useLedger';
import { t } from '~/locales';

/** Every pay rule field, with example closes from the days that `target` covers. */
export function PayRuleFields({ target }: { target: PayRuleTarget }): ReactElement {
  const { account, today, openingDay } = useLedger();
  const firstDay = target ? toDayNumber(target.effectiveDate) : -Infinity;
  const lastDay = getLastEffectiveDay(account, target);
  const isOpenEnded = firstDay <= today && lastDay === Infinity;
  const startDay = lastDay >= today ? Math.max(firstDay, today) : Math.max(firstDay, openingDay);

  return (
    <>
      <RateField />
      <Field label={t('setup.period.label')}>
        <View className="gap-3">
          <PayPeriodFields
            startDay={startDay}
            closesLabel={t(isOpenEnded ? 'setup.period.nextCloses' : 'setup.period.exampleCloses')}
          />
        </View>
      </Field>
      <VacationCreditField />
    </>
  );
}
