import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner, Button } from '~/components/ui';
import { getEditRoute } from '~/constants/routes';
import type { LaterEdit } from '~/domain/payslip/status';
import { useFormat } from '~/hooks/useFormat';
import { t } from '~/locales';

export function LaterEditBanner({ edit }: { edit: LaterEdit }): ReactElement {
  const router = useRouter();
  const { formatDate } = useFormat();
  const { recordType, id, day } = edit;
  const record = t(`payslip.laterEdit.records.${recordType}`);
  const route =
    recordType === 'payRuleChange' ? `/pay-rules/${id}/edit` : getEditRoute(recordType, id);
  return (
    <Banner
      tone="warning"
      icon="history"
      title={t('payslip.laterEdit.title')}
      message={t('payslip.laterEdit.message', { record, date: formatDate(day) })}>
      <Button
        variant="outlined"
        isCompact
        label={t('payslip.laterEdit.open', { record })}
        className="bg-background"
        onPress={() => router.push(route)}
      />
    </Banner>
  );
}
