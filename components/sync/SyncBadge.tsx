import type { ComponentProps, ReactElement } from 'react';

import { SyncDetails } from './SyncDetails';

import { Sheet, Tag, Touchable } from '~/components/ui';
import { useSheet } from '~/hooks/useSheet';
import { useSyncStatus } from '~/hooks/useSyncStatus';
import { t } from '~/locales';
import type { SyncStatus } from '~/services/sync/syncStatus';

function getTagProps({
  pendingCount,
  conflicts,
  isOnline,
  failureCode,
}: SyncStatus): ComponentProps<typeof Tag> {
  if (pendingCount > 0) {
    return {
      tone: 'warning',
      icon: isOnline ? 'cloud-upload-outline' : 'cloud-off-outline',
      label: t('sync.badge.pending', { count: pendingCount }),
    };
  }
  if (conflicts.length > 0) {
    return {
      tone: 'negative',
      icon: 'cloud-alert-outline',
      label: t('sync.badge.conflicts', { count: conflicts.length }),
    };
  }
  if (!isOnline) {
    return { tone: 'warning', icon: 'cloud-off-outline', label: t('sync.badge.offline') };
  }
  if (failureCode) {
    return { tone: 'warning', icon: 'cloud-alert-outline', label: t('sync.badge.failed') };
  }
  return {
    tone: 'muted',
    icon: 'cloud-check-outline',
    label: t('sync.badge.synced'),
    className: 'bg-transparent pr-0',
  };
}

export function SyncBadge(): ReactElement {
  const sheet = useSheet();
  const tagProps = getTagProps(useSyncStatus());
  return (
    <>
      <Touchable onPress={sheet.open} className="shrink">
        <Tag {...tagProps} />
      </Touchable>
      <Sheet controller={sheet} title={t('sync.title')}>
        <SyncDetails sheet={sheet} />
      </Sheet>
    </>
  );
}
