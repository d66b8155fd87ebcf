import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { OverlapRow } from './OverlapRow';
import { UnloggedRow } from './UnloggedRow';

import { CheckStatusRow } from '~/components/payslip/CheckStatusRow';
import { ReviewRow } from '~/components/sync/ReviewRow';
import { ListGroup, ListRow } from '~/components/ui';
import { toIsoDate } from '~/domain/dates';
import { useAttention } from '~/hooks/planning/useAttention';
import { useFormat } from '~/hooks/useFormat';
import { useConflictCount } from '~/hooks/useSyncStatus';
import { t } from '~/locales';

/** Lists whatever makes the balances unreliable. Renders nothing when nothing applies. */
export function AttentionList(): ReactElement | null {
  const router = useRouter();
  const { formatAmount, formatDate } = useFormat();
  const {
    overlaps,
    gaps,
    unloggedDayCount,
    negativeCloses,
    tripWithoutLeave,
    differingCloseDay,
    fillGaps,
  } = useAttention();
  const conflictCount = useConflictCount();

  const rows = [
    // First, because a lost edit can be the cause of the gaps and overlaps below it.
    conflictCount > 0 && (
      <ReviewRow
        key="conflicts"
        conflictCount={conflictCount}
        onPress={() => router.push('/sync/conflicts')}
      />
    ),
    overlaps.length > 0 && <OverlapRow key="overlaps" overlaps={overlaps} />,
    gaps.length > 0 && (
      <UnloggedRow key="gaps" gaps={gaps} dayCount={unloggedDayCount} onFill={fillGaps} />
    ),
    ...negativeCloses.map(({ kind, day, balance }) => (
      <ListRow
        key={kind}
        icon="trending-down"
        tone="negative"
        label={t(`planning.attention.negative.${kind}`)}
        caption={t('planning.attention.negativeCaption', {
          balance: formatAmount(balance),
          date: formatDate(day),
        })}
        onPress={() => router.navigate(`/ledger?balance=${kind}&period=${toIsoDate(day)}`)}
      />
    )),
    tripWithoutLeave && (
      <ListRow
        key="tripWithoutLeave"
        icon="calendar-end"
        tone="warning"
        label={t('planning.attention.noLeave')}
        caption={t('planning.attention.noLeaveCaption', {
          date: formatDate(tripWithoutLeave.endDay),
        })}
        onPress={() => router.push('/rota/plan')}
      />
    ),
    differingCloseDay !== null && <CheckStatusRow key="payslip" closeDay={differingCloseDay} />,
  ].filter(Boolean);

  return rows.length > 0 ? (
    <ListGroup title={t('planning.attention.title')}>{rows}</ListGroup>
  ) : null;
}
