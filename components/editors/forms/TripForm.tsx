import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { TripBar } from '~/components/editors/range/DayBars';
import { RangeScreen } from '~/components/editors/range/RangeScreen';
import { Field } from '~/components/forms';
import { ListGroup, ListRow, Stepper } from '~/components/ui';
import { MAX_TRAVEL_DAYS } from '~/domain/limits';
import type { EntrySource } from '~/hooks/editors/useEntryEditor';
import { useRangeEditor } from '~/hooks/editors/useRangeEditor';
import { useField } from '~/hooks/forms/useField';
import { t } from '~/locales';

const PRESET_DAY_COUNTS = [14, 21, 28];

interface TripFormProps extends EntrySource<'trip'> {
  lastDayCount?: number;
}

export function TripForm({ lastDayCount, ...source }: TripFormProps): ReactElement {
  const router = useRouter();
  const rangeEditor = useRangeEditor('trip', source);
  const { form, fields, preview, recordId, isNew, isDeletedElsewhere, getLiveError } = rangeEditor;
  const travelOutDays = useField(form.control, 'travelOutDays');
  const travelBackDays = useField(form.control, 'travelBackDays');

  const moveLink = !isNew && !isDeletedElsewhere && (
    <ListGroup>
      <ListRow
        icon="swap-horizontal"
        label={t('editors.trip.move')}
        caption={t('editors.trip.moveCaption')}
        onPress={() => router.replace(`/trips/${recordId}/move`)}
      />
    </ListGroup>
  );

  return (
    <RangeScreen
      rangeEditor={rangeEditor}
      effect="earns"
      balance="daysOff"
      presetDayCounts={PRESET_DAY_COUNTS}
      lastDayCount={lastDayCount}
      link={moveLink}>
      <ListGroup>
        <Stepper
          {...travelOutDays}
          label={t('editors.trip.travelOutDays')}
          min={0}
          max={MAX_TRAVEL_DAYS}
        />
        <Stepper
          {...travelBackDays}
          label={t('editors.trip.travelBackDays')}
          min={0}
          max={MAX_TRAVEL_DAYS}
        />
      </ListGroup>
      <Field hint={t('editors.trip.travelHint')} error={getLiveError('travelBackDays')}>
        {preview && <TripBar trip={fields} />}
      </Field>
    </RangeScreen>
  );
}
