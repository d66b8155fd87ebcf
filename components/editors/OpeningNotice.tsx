import type { ReactElement } from 'react';

import { Banner } from '~/components/ui';
import { ENTRY_STYLES } from '~/constants/entryStyles';
import type { EntryPreview } from '~/domain/editing/previews';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';

/** Says when an entry precedes the opening payslip, or adds earlier vacation credits. */
export function OpeningNotice({
  preview,
}: {
  preview: Pick<EntryPreview, 'opening'> | null;
}): ReactElement | null {
  const { formatAmount, formatDate } = useFormat();
  const opening = preview?.opening;
  if (opening?.uncountedRange) {
    const extent = opening.isCounted ? 'partlyUncounted' : 'uncounted';
    return (
      <Banner
        tone="muted"
        title={t(`editors.opening.${extent}.title`)}
        message={t(`editors.opening.${extent}.message`, { date: formatDate(opening.day) })}
      />
    );
  }
  if (opening?.addedVacation) {
    return (
      <Banner
        tone="muted"
        icon={ENTRY_STYLES.periodCredit.icon}
        title={t('editors.opening.addedVacation.title')}
        message={t('editors.opening.addedVacation.message', {
          amount: formatAmount(opening.addedVacation),
        })}
      />
    );
  }
  return null;
}
