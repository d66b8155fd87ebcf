import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { FormScreen } from '~/components/forms';
import { OpeningFields } from '~/components/setup/fields/OpeningFields';
import { createOpeningSchema, getSetupDay, toOpeningValues } from '~/domain/profile/openingInput';
import { createProfileEdit } from '~/domain/recordChanges';
import { useEditor } from '~/hooks/forms/useEditor';
import { useBalancePreview } from '~/hooks/setup/useBalancePreview';
import { useFormat } from '~/hooks/useFormat';
import { useLedger } from '~/hooks/useLedger';
import { useSaveWithUndo } from '~/hooks/useSaveWithUndo';
import { useTimeZone } from '~/hooks/useTimeZone';
import { t } from '~/locales';
import { describeBlocker } from '~/locales/setupText';

export default function OpeningBalancesScreen(): ReactElement {
  const { account, schedule, today } = useLedger();
  const { formatExact } = useFormat();
  const timeZone = useTimeZone();
  const saveWithUndo = useSaveWithUndo();
  const { profile } = account;
  const context = { schedule, today, setupDay: getSetupDay(profile, timeZone) };
  const schema = createOpeningSchema(context);
  const form = useForm({
    values: toOpeningValues(profile, formatExact),
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(schema),
  });
  const editor = useEditor({ isDirty: form.formState.isDirty });

  const typedFields = schema.safeParse(useWatch({ control: form.control })).data;
  const results = useBalancePreview(typedFields ? [createProfileEdit(profile, typedFields)] : null);
  const saveBalances = form.handleSubmit((fields) =>
    editor.commit(() =>
      saveWithUndo([createProfileEdit(profile, fields)], t('setup.opening.saved'))
    )
  );

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('setup.opening.title')}
        editor={editor}
        results={results}
        saveLabel={t('common.save')}
        footerError={describeBlocker(form.formState.errors)}
        onSave={saveBalances}>
        <OpeningFields context={context} />
      </FormScreen>
    </FormProvider>
  );
}
