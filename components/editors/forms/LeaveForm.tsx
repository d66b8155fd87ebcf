import type { ReactElement } from 'react';

import { LeaveBar } from '~/components/editors/range/DayBars';
import { RangeScreen } from '~/components/editors/range/RangeScreen';
import { Field } from '~/components/forms';
import { ListGroup, ListRow, SegmentedControl } from '~/components/ui';
import { ENTRY_STYLES } from '~/constants/entryStyles';
import { type EntryFields, LEAVE_KINDS } from '~/domain/editing/schemas';
import type { EntrySource } from '~/hooks/editors/useEntryEditor';
import { useRangeEditor } from '~/hooks/editors/useRangeEditor';
import { useField } from '~/hooks/forms/useField';
import { t } from '~/locales';

const PRESET_DAY_COUNTS = [7, 14, 21];

interface LeaveFormProps extends EntrySource<'leave'> {
  lastDayCount?: number;
  onSwitchToActivity?(fields: EntryFields<'leave'>, isDirty: boolean): void;
}

export function LeaveForm({
  lastDayCount,
  onSwitchToActivity,
  ...source
}: LeaveFormProps): ReactElement {
  const rangeEditor = useRangeEditor('leave', source);
  const { form, fields, preview } = rangeEditor;
  const kind = useField(form.control, 'kind');
  const isHomeLeave = kind.value === 'home';

  const kindControl = (
    <SegmentedControl
      {...kind}
      label={t('editors.leave.kind')}
      choices={LEAVE_KINDS.map((value) => ({ value, label: t(`common.entryKinds.${value}`) }))}
    />
  );
  const activityLink = onSwitchToActivity && (
    <ListGroup>
      <ListRow
        {...ENTRY_STYLES.training}
        label={t('editors.leave.activityLink')}
        caption={t('editors.leave.activityCaption')}
        onPress={() => onSwitchToActivity(form.getValues(), form.formState.isDirty)}
      />
    </ListGroup>
  );

  return (
    <RangeScreen
      rangeEditor={rangeEditor}
      effect="uses"
      balance={isHomeLeave ? 'daysOff' : 'vacation'}
      presetDayCounts={PRESET_DAY_COUNTS}
      lastDayCount={isHomeLeave ? lastDayCount : undefined}
      kindControl={kindControl}
      link={activityLink}>
      <Field hint={t(`editors.leave.hints.${kind.value}`)}>
        {preview && <LeaveBar leave={fields} />}
      </Field>
    </RangeScreen>
  );
}
