import type { Href } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { StepLayout } from './StepLayout';

import { Field } from '~/components/forms';
import { PayRuleRows } from '~/components/setup/fields/PayRuleRows';
import { Button, Card, FigureRow, ListGroup, ListRow, Text } from '~/components/ui';
import { LIMITED_FONT_SCALE } from '~/constants/theme';
import { toAmount } from '~/domain/amounts';
import { getDayInTimeZone, toDayNumber } from '~/domain/dates';
import { buildPaySchedule, getNextClose } from '~/domain/ledger';
import { CUSTOM_PRESET_ID } from '~/domain/planning/rota/rotaForm';
import { getChosenPattern, type RotaChoice } from '~/domain/profile/rotaChoice';
import { createProfile, type SetupValues } from '~/domain/profile/setupInput';
import { useFinishSetup } from '~/hooks/setup/useFinishSetup';
import { useRegionNames } from '~/hooks/setup/useRegionNames';
import { useFormat } from '~/hooks/useFormat';
import { useServices } from '~/hooks/useServices';
import { t } from '~/locales';

function getPlanRoute(rota: RotaChoice): Href {
  const pattern = getChosenPattern(rota);
  if (!pattern) {
    return '/rota/plan';
  }
  const { daysOn, daysOff } = pattern;
  const params = rota.id === CUSTOM_PRESET_ID ? { daysOn, daysOff } : { preset: rota.id };
  return { pathname: '/rota/plan', params };
}

interface SummaryStepProps {
  /** Valid, because every earlier step has been passed. */
  values: SetupValues;
  rota: RotaChoice;
}

export function SummaryStep({ values, rota }: SummaryStepProps): ReactElement {
  const { clock } = useServices();
  const { formatAmount, formatDate } = useFormat();
  const { status, finishSetup } = useFinishSetup();
  const [isPlanning, setIsPlanning] = useState(false);
  const { countryName, regionName, timeZoneName } = useRegionNames(values);
  const profile = createProfile(values, clock.now());
  const today = getDayInTimeZone(clock.now(), profile.timeZone);
  const isBusy = status === 'saving' || status === 'saved';

  function saveProfile(shouldPlan: boolean): void {
    setIsPlanning(shouldPlan);
    finishSetup(values, shouldPlan ? getPlanRoute(rota) : undefined);
  }

  const footer = (
    <>
      {status === 'failed' && (
        <Field error={t('common.saveFailed')} maxErrorFontScale={LIMITED_FONT_SCALE} />
      )}
      <View className="gap-1">
        <Button
          icon="calendar-sync"
          label={t('setup.finish.planRota')}
          isBusy={isBusy && isPlanning}
          disabled={isBusy && !isPlanning}
          onPress={() => saveProfile(true)}
        />
        <Button
          variant="text"
          label={t('setup.finish.goHome')}
          isBusy={isBusy && !isPlanning}
          disabled={isBusy && isPlanning}
          onPress={() => saveProfile(false)}
        />
      </View>
    </>
  );

  return (
    <StepLayout step="summary" footer={footer}>
      <Card tone="accent" className="gap-1">
        <FigureRow
          figures={[
            { label: t('common.daysOff'), value: formatAmount(toAmount(profile.openingDaysOff)) },
            { label: t('common.vacation'), value: formatAmount(toAmount(profile.openingVacation)) },
          ]}
        />
        <Text variant="caption" color="muted">
          {profile.openingFromPayslip
            ? t('setup.summary.fromPayslip', { date: formatDate(toDayNumber(profile.openingDate)) })
            : t('setup.summary.fromFirstEntry')}
        </Text>
      </Card>
      <PayRuleRows fields={profile} nextCloseDay={getNextClose(buildPaySchedule(profile), today)} />
      <ListGroup>
        <ListRow
          icon="earth"
          tone="home"
          label={regionName ? `${regionName}, ${countryName}` : countryName}
          caption={t('setup.summary.timeZone', { city: timeZoneName })}
        />
      </ListGroup>
      <Text variant="caption" color="muted" className="text-center">
        {t('common.disclaimer')}
      </Text>
    </StepLayout>
  );
}
