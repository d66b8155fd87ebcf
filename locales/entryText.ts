import { getRecordRange } from '~/domain/dates';
import type { BalanceKind } from '~/domain/ledger';
import { type DayEntry, getEntryKind } from '~/domain/planning/dayEntries';
import { t } from '~/locales';
import type { DateFormatter } from '~/services/locale/dateFormatter';

/** `Trip`, `Home leave`, `Training` */
export function getEntryLabel(entry: DayEntry): string {
  return t(`common.entryKinds.${getEntryKind(entry)}`);
}

/** `Home leave, 7–25 Feb` */
export function describeEntry(entry: DayEntry, format: DateFormatter): string {
  const dates = format.formatDayRange(getRecordRange(entry.record));
  return t('editors.entry', { label: getEntryLabel(entry), dates });
}

/** `Clashes with your trip, 1–14 Mar` */
export function describeClash(otherEntry: DayEntry, format: DateFormatter): string {
  return t('editors.clash.title', {
    name: t(`editors.clash.names.${getEntryKind(otherEntry)}`),
    dates: format.formatDayRange(getRecordRange(otherEntry.record)),
  });
}

/** `Days off`, `Vacation` */
export function getBalanceLabel(balance: BalanceKind): string {
  return t(`common.${balance}`);
}
