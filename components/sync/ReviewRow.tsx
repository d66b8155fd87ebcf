import type { ReactElement } from 'react';

import { ListRow } from '~/components/ui';
import { t } from '~/locales';

interface ReviewRowProps {
  conflictCount: number;
  onPress(): void;
}

export function ReviewRow({ conflictCount, onPress }: ReviewRowProps): ReactElement {
  return (
    <ListRow
      icon="call-split"
      tone="negative"
      label={t('sync.reviewRow', { count: conflictCount })}
      caption={t('sync.reviewCaption')}
      onPress={onPress}
    />
  );
}
