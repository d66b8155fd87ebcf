import { zodResolver } from '@hookform/resolvers/zod';
import pick from 'lodash/pick';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { FormScreen } from '~/components/forms';
import { RegionFields } from '~/components/setup/region/RegionFields';
import { regionSchema } from '~/domain/profile/regionInput';
import { createProfileEdit } from '~/domain/recordChanges';
import { useEditor } from '~/hooks/forms/useEditor';
import { useAccount } from '~/hooks/useAccount';
import { useSaveChanges } from '~/hooks/useSaveChanges';
import { t } from '~/locales';
import { describeBlocker } from '~/locales/setupText';

export default function RegionScreen(): ReactElement {
  const { profile } = useAccount();
  const saveChanges = useSaveChanges();
  const form = useForm({
    values: pick(profile, 'countryCode', 'regionCode', 'timeZone'),
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(regionSchema),
  });
  const editor = useEditor({ isDirty: form.formState.isDirty });
  const saveRegion = form.handleSubmit((fields) =>
    editor.commit(() => saveChanges([createProfileEdit(profile, fields)]))
  );

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('setup.region.title')}
        editor={editor}
        saveLabel={t('common.save')}
        footerError={describeBlocker(form.formState.errors)}
        onSave={saveRegion}>
        <RegionFields />
      </FormScreen>
    </FormProvider>
  );
}
