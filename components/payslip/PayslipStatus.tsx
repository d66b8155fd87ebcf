import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Tag } from '~/components/ui';
import { type DayNumber, toIsoDate } from '~/domain/dates';
import { useCheckStatus } from '~/hooks/payslip/useCheckStatus';
import { t } from '~/locales';

const APPEARANCES = {
  matches: {
    tone: 'positive',
    icon: 'check-decagram',
    linkKey: 'common.edit',
    linkLabelKey: 'payslip.status.edit',
  },
  differs: {
    tone: 'warning',
    icon: 'alert-decagram',
    linkKey: 'payslip.status.review',
    linkLabelKey: 'payslip.status.reviewLabel',
  },
  unchecked: {
    tone: 'muted',
    icon: 'file-document-outline',
    linkKey: 'payslip.status.check',
    linkLabelKey: 'payslip.status.check',
  },
} as const;

/** A period's check result and its link. Renders nothing for a period that cannot be checked. */
export function PayslipStatus({ closeDay }: { closeDay: DayNumber }): ReactElement | null {
  const router = useRouter();
  const { state } = useCheckStatus(closeDay);
  if (state === 'beforeOpening' || state === 'notClosed') return null;

  const { tone, icon, linkKey, linkLabelKey } = APPEARANCES[state];
  return (
    <View className="flex-row flex-wrap items-center justify-between">
      <Tag
        tone={tone}
        icon={icon}
        label={t(`payslip.status.${state}`)}
        className={tone === 'muted' ? 'self-center bg-transparent px-0' : 'self-center'}
      />
      <Button
        variant="text"
        label={t(linkKey)}
        aria-label={t(linkLabelKey)}
        className="ml-auto justify-end pr-0"
        onPress={() => router.push(`/payslips/${toIsoDate(closeDay)}`)}
      />
    </View>
  );
}
