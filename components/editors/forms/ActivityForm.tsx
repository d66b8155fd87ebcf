import type { ReactElement } from 'react';

import { ActivityKindTiles } from '~/components/editors/range/ActivityKindTiles';
import { RangeScreen } from '~/components/editors/range/RangeScreen';
import { Field } from '~/components/forms';
import { SegmentedControl } from '~/components/ui';
import { ACTIVITY_EFFECTS } from '~/domain/editing/schemas';
import { getRememberedEffect } from '~/domain/editing/suggestions';
import type { EntrySource } from '~/hooks/editors/useEntryEditor';
import { useRangeEditor } from '~/hooks/editors/useRangeEditor';
import { useField } from '~/hooks/forms/useField';
import { useAccount } from '~/hooks/useAccount';
import { t } from '~/locales';
import type { Activity } from '~/types/records';

const PRESET_DAY_COUNTS = [1, 3, 7];

export function ActivityForm(source: EntrySource<'activity'>): ReactElement {
  const { activities } = useAccount();
  const rangeEditor = useRangeEditor('activity', source);
  const kind = useField(rangeEditor.form.control, 'kind');
  const effect = useField(rangeEditor.form.control, 'effect');

  function changeKind(nextKind: Activity['kind']): void {
    if (nextKind !== kind.value) {
      kind.onChange(nextKind);
      effect.onChange(getRememberedEffect(activities, nextKind));
    }
  }

  const kindControl = (
    <>
      <ActivityKindTiles value={kind.value} onChange={changeKind} />
      <Field
        label={t('editors.activity.effect')}
        hint={t(`editors.activity.effectHints.${effect.value}`)}>
        <SegmentedControl
          {...effect}
          label={t('editors.activity.effect')}
          choices={ACTIVITY_EFFECTS.map((value) => ({
            value,
            label: t(`editors.activity.effects.${value}`),
          }))}
        />
      </Field>
    </>
  );

  return (
    <RangeScreen
      rangeEditor={rangeEditor}
      effect={effect.value}
      balance="daysOff"
      presetDayCounts={PRESET_DAY_COUNTS}
      kindControl={kindControl}
    />
  );
}
