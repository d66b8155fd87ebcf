import isEqual from 'lodash/isEqual';
import type { ReactElement } from 'react';

import { LeaveBar } from '~/components/editors/range/DayBars';
import { RangeScreen } from '~/components/editors/range/RangeScreen';
import { Field } from '~/components/forms';
import { ListGroup, ListRow, SegmentedControl } from '~/components/ui';
import { ENTRY_STYLES } from '~/constants/entryStyles';
import { getRecordRange } from '~/domain/dates';
import { type EntryFields, LEAVE_KINDS } from '~/domain/editing/schemas';
import type { EntrySource } from '~/hooks/editors/useEntryEditor';
import { useRangeEditor } from '~/hooks/editors/useRangeEditor';
import { useField } from '~/hooks/forms/useField';
import { t } from '~/locales';
import type { Leave } from '~/types/records';

const PRESET_DAY_COUNTS = [7, 14, 21];

interface LeaveFormProps extends EntrySource<'leave'> {
  lastDayCount?: number;
  /** A change of kind moves dates that still equal their suggestion to the new kind's. */
  suggestions?: Record<Leave['kind'], EntryFields<'leave'>>;
  onSwitchToActivity?(fields: EntryFields<'leave'>, isDirty: boolean): void;
}

export function LeaveForm({
  lastDayCount,
  suggestions,
  onSwitchToActivity,
  ...source
}: LeaveFormProps): ReactElement {
  const rangeEditor = useRangeEditor('leave', source);
  const { form, fields, preview } = rangeEditor;
  const kind = useField(form.control, 'kind');
  const isHomeLeave = kind.value === 'home';

  function changeKind(nextKind: Leave['kind']): void {
    if (suggestions && isEqual(getRecordRange(fields), getRecordRange(suggestions[kind.value]))) {
      form.setValue('startDate', suggestions[nextKind].startDate);
      form.setValue('endDate', suggestions[nextKind].endDate);
    }
    kind.onChange(nextKind);
  }

  const kindControl = (
    <SegmentedControl
      {...kind}
      label={t('editors.leave.kind')}
      choices={LEAVE_KINDS.map((value) => ({ value, label: t(`common.entryKinds.${value}`) }))}
      onChange={changeKind}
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
      kindControl={
        <>
          {kindControl}
          {activityLink}
        </>
      }>
      <Field hint={t(`editors.leave.hints.${kind.value}`)}>
        {preview && <LeaveBar leave={fields} />}
      </Field>
    </RangeScreen>
  );
}
