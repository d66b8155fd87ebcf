import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';

import { RateSuggestion } from './RateSuggestion';
import { RotaPicker } from './RotaPicker';
import { SetupHeader } from './SetupHeader';
import { StepLayout } from './StepLayout';
import { SummaryStep } from './SummaryStep';

import { Field } from '~/components/forms';
import { OpeningFields } from '~/components/setup/fields/OpeningFields';
import { PayPeriodFields } from '~/components/setup/fields/PayPeriodFields';
import { RateField } from '~/components/setup/fields/RateField';
import { VacationCreditField } from '~/components/setup/fields/VacationCreditField';
import { RegionFields } from '~/components/setup/region/RegionFields';
import { Button } from '~/components/ui';
import { LIMITED_FONT_SCALE } from '~/constants/theme';
import { getDayInTimeZone } from '~/domain/dates';
import { getChosenPattern, type RotaChoice } from '~/domain/profile/rotaChoice';
import { getSetupOpeningContext } from '~/domain/profile/setupInput';
import { useAndroidBack } from '~/hooks/setup/useAndroidBack';
import { SETUP_STEPS, useSetupForm } from '~/hooks/setup/useSetupForm';
import { useServices } from '~/hooks/useServices';
import { t } from '~/locales';
import { describeBlocker } from '~/locales/setupText';

export function SetupWizard(): ReactElement {
  const { clock } = useServices();
  const { form, step, goForward, goBack } = useSetupForm();
  const [rota, setRota] = useState<RotaChoice>({ id: null, daysOnText: '', daysOffText: '' });
  const stepIndex = SETUP_STEPS.indexOf(step);
  const pattern = getChosenPattern(rota);
  const values = form.getValues();
  const blocker = describeBlocker(form.formState.errors);
  useAndroidBack(stepIndex > 0, goBack);

  const footer = (
    <>
      {!!blocker && <Field error={blocker} maxErrorFontScale={LIMITED_FONT_SCALE} />}
      <Button label={t('setup.continue')} onPress={goForward} />
    </>
  );

  return (
    <FormProvider {...form}>
      <View className="flex-1 bg-background">
        <SetupHeader stepIndex={stepIndex} stepCount={SETUP_STEPS.length} onBack={goBack} />
        {step === 'region' && (
          <StepLayout step={step} footer={footer}>
            <RegionFields />
          </StepLayout>
        )}
        {step === 'rate' && (
          <StepLayout step={step} footer={footer}>
            <RateField onBoardDays={pattern?.daysOn} />
            <RotaPicker rota={rota} onChange={setRota} />
            {pattern && <RateSuggestion pattern={pattern} />}
          </StepLayout>
        )}
        {step === 'period' && (
          <StepLayout step={step} footer={footer}>
            <PayPeriodFields
              startDay={getDayInTimeZone(clock.now(), values.timeZone)}
              closesLabel={t('setup.period.nextCloses')}
            />
            <VacationCreditField />
          </StepLayout>
        )}
        {step === 'opening' && (
          <StepLayout step={step} footer={footer}>
            <OpeningFields context={getSetupOpeningContext(values, clock.now())} />
          </StepLayout>
        )}
        {step === 'summary' && <SummaryStep values={values} rota={rota} />}
      </View>
    </FormProvider>
  );
}
