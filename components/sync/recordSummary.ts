import { ENTRY_STYLES, type EntryStyle } from '~/constants/entryStyles';
import { getEditRoute } from '~/constants/routes';
import { getRecordRange, toDayNumber } from '~/domain/dates';
import { t } from '~/locales';
import type { Formatter } from '~/services/locale/formatter';
import type { RecordChange } from '~/types/records';

export interface RecordSummary extends EntryStyle {
  label: string;
  caption?: string;
  editRoute: string;
}

/** Names a record of any type in a list row. */
export function summarizeRecord(
  { recordType, record }: RecordChange,
  format: Formatter
): RecordSummary {
  const formatDate = (isoDate: string): string => format.formatDate(toDayNumber(isoDate));
  const range = 'startDate' in record ? format.formatDayRange(getRecordRange(record)) : undefined;
  switch (recordType) {
    case 'profile':
      return {
        icon: 'cog',
        tone: 'activity',
        label: t('sync.records.profile'),
        editRoute: '/settings',
      };
    case 'trip':
      return {
        ...ENTRY_STYLES.onBoard,
        label: t('common.entryKinds.trip'),
        caption: range,
        editRoute: getEditRoute(recordType, record.id),
      };
    case 'leave':
      return {
        ...ENTRY_STYLES[record.kind],
        label: t(`common.entryKinds.${record.kind}`),
        caption: range,
        editRoute: getEditRoute(recordType, record.id),
      };
    case 'activity':
      return {
        ...ENTRY_STYLES[record.kind],
        label: t(`common.entryKinds.${record.kind}`),
        caption: range,
        editRoute: getEditRoute(recordType, record.id),
      };
    case 'event':
      return {
        ...ENTRY_STYLES.event,
        label: record.title,
        caption: range,
        editRoute: getEditRoute(recordType, record.id),
      };
    case 'cashOut':
      return {
        ...ENTRY_STYLES.cashOut,
        label: t('sync.records.cashOut'),
        caption: formatDate(record.date),
        editRoute: getEditRoute(recordType, record.id),
      };
    case 'adjustment':
      return {
        ...ENTRY_STYLES.adjustment,
        label: t('sync.records.adjustment'),
        caption: formatDate(record.date),
        editRoute: getEditRoute(recordType, record.id),
      };
    case 'payRuleChange':
      return {
        icon: 'tune-variant',
        tone: 'accent',
        label: t('sync.records.payRuleChange'),
        caption: formatDate(record.effectiveDate),
        editRoute: `/pay-rules/${record.id}/edit`,
      };
    case 'payslipCheck':
      return {
        icon: 'check-decagram-outline',
        tone: 'positive',
        label: t('sync.records.payslipCheck'),
        caption: formatDate(record.closeDate),
        editRoute: `/payslips/${record.closeDate}`,
      };
  }
}
