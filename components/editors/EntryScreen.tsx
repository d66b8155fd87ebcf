import type { PropsWithChildren, ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { FormScreen } from '~/components/forms';
import { Banner, type FigureProps } from '~/components/ui';
import { isDisplayedNegative } from '~/domain/amounts';
import type { EntryPreview } from '~/domain/editing/previews';
import type { EntryRecordType } from '~/domain/editing/schemas';
import type { BalanceKind } from '~/domain/ledger';
import type { EntryEditor } from '~/hooks/editors/useEntryEditor';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';
import { getBalanceLabel } from '~/locales/entryText';
import type { Formatter } from '~/services/locale/formatter';
import type { Activity } from '~/types/records';

/** Selects the labels of the two figures in the footer. */
export interface ResultLabels {
  effect: Activity['effect'];
  balance: BalanceKind;
}

interface EntryScreenProps<Type extends EntryRecordType> extends PropsWithChildren, ResultLabels {
  entryEditor: EntryEditor<Type>;
  preview: EntryPreview | null;
  /** Disables Save and says why. */
  blockedReason?: string;
}

/** The title, live result, Save and Delete of every entry editor. */
export function EntryScreen<Type extends EntryRecordType>({
  entryEditor,
  preview,
  effect,
  balance,
  blockedReason,
  children,
}: EntryScreenProps<Type>): ReactElement {
  const format = useFormat();
  const { form, editor, isNew, isDeletedElsewhere, isChangedElsewhere } = entryEditor;
  const recordType: EntryRecordType = entryEditor.recordType;
  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(`editors.${recordType}.${isNew ? 'addTitle' : 'editTitle'}`)}
        editor={editor}
        results={listResults(preview, { effect, balance }, format)}
        saveLabel={t(`editors.${recordType}.save`)}
        deleteLabel={t(`editors.${recordType}.delete`)}
        footerError={blockedReason}
        isSaveDisabled={!!blockedReason}
        isDeletedElsewhere={isDeletedElsewhere}
        onSave={entryEditor.saveRecord}
        onDelete={isNew ? undefined : entryEditor.deleteRecord}>
        {isChangedElsewhere && (
          <Banner
            tone="accent"
            icon="sync"
            title={t('editors.changedElsewhere.title')}
            message={t('editors.changedElsewhere.message')}
          />
        )}
        {children}
      </FormScreen>
    </FormProvider>
  );
}

function listResults(
  preview: EntryPreview | null,
  labels: ResultLabels,
  format: Formatter
): FigureProps[] {
  const changeLabel = t(`editors.results.${labels.effect}`);
  const balance = getBalanceLabel(labels.balance);
  if (!preview) {
    return [changeLabel, t('editors.results.balanceAfter', { balance })].map((label) => ({
      label,
      value: t('editors.results.empty'),
      color: 'muted',
    }));
  }
  const { change, result } = preview;
  return [
    {
      label: changeLabel,
      value: format.formatChange(change),
      color: change > 0 ? 'positive' : 'text',
    },
    {
      label: t('editors.results.balanceOn', { balance, date: format.formatDate(result.day) }),
      value: format.formatAmount(result.balance),
      color: isDisplayedNegative(result.balance) ? 'negative' : 'text',
    },
  ];
}
