import { ENTRY_STYLES, type EntryStyle } from '~/constants/entryStyles';
import { getDayKind } from '~/domain/calendar/bands';
import { getDayCount, type DayNumber } from '~/domain/dates';
import { isOutboundDay, type DaySegment } from '~/domain/ledger';
import type { RotaStatus } from '~/domain/rotaStatus';
import { t } from '~/locales';
import type { Formatter } from '~/services/locale/formatter';

export interface RotaDescription extends EntryStyle {
  /** Today's day type. */
  label: string;
  /** Today's position in the trip or the time ashore. */
  progress: string | null;
  headline: string;
  /** The next trip's dates. Null during a trip, whose dates the progress bar shows. */
  nextTrip: string | null;
}

export function describeRota(
  status: RotaStatus,
  today: DayNumber,
  format: Formatter
): RotaDescription {
  const { segment, phase, trip } = status;
  const isAway = segment?.entry.recordType === 'trip';
  const nextTrip = trip
    ? t('home.rota.nextTrip', { range: format.formatDayRange(trip) })
    : t('home.rota.noTrip');
  return {
    ...describeToday(status, today),
    progress:
      phase &&
      t(isAway ? 'home.rota.progress' : 'home.rota.progressAshore', {
        dayNumber: today - phase.startDay + 1,
        dayCount: getDayCount(phase),
      }),
    headline: getHeadline(status, today),
    nextTrip: isAway ? null : nextTrip,
  };
}

function describeToday(
  { segment, isTodayMissing }: RotaStatus,
  today: DayNumber
): EntryStyle & { label: string } {
  if (segment) {
    return { ...ENTRY_STYLES[getDayKind(segment)], label: getDayLabel(segment, today) };
  }
  return isTodayMissing
    ? { ...ENTRY_STYLES.unlogged, label: t('home.rota.unlogged') }
    : { ...ENTRY_STYLES.trip, label: t('home.rota.notStarted') };
}

function getHeadline({ phase, trip }: RotaStatus, today: DayNumber): string {
  if (trip) {
    return trip.startDay <= today
      ? t('home.rota.homeIn', { count: trip.endDay - today })
      : t('home.rota.tripIn', { count: trip.startDay - today });
  }
  return phase
    ? t('home.rota.daysLeft', { count: phase.endDay - today })
    : t('home.rota.unloggedHeadline');
}

function getDayLabel(segment: DaySegment, day: DayNumber): string {
  if (segment.dayType !== 'travel') {
    return t(`common.entryKinds.${getDayKind(segment)}`);
  }
  return t(isOutboundDay(segment.entry, day) ? 'home.rota.travelOut' : 'home.rota.travelHome');
}
