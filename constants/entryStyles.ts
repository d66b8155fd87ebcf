import type { Tone } from './theme';

import type { IconName } from '~/components/ui';

export interface EntryStyle {
  icon: IconName;
  tone: Tone;
}

/** The icon and colour of each kind of day, entry and calendar mark. */
export const ENTRY_STYLES = {
  trip: { icon: 'ferry', tone: 'onboard' },
  onBoard: { icon: 'ferry', tone: 'onboard' },
  travel: { icon: 'airplane', tone: 'travel' },
  home: { icon: 'home-variant', tone: 'home' },
  vacation: { icon: 'palm-tree', tone: 'vacation' },
  training: { icon: 'school', tone: 'activity' },
  sick: { icon: 'medical-bag', tone: 'activity' },
  standby: { icon: 'phone-in-talk', tone: 'activity' },
  unpaid: { icon: 'cash-off', tone: 'activity' },
  cashOut: { icon: 'cash-multiple', tone: 'accent' },
  adjustment: { icon: 'plus-minus-variant', tone: 'activity' },
  opening: { icon: 'scale-balance', tone: 'activity' },
  periodCredit: { icon: 'calendar-plus', tone: 'vacation' },
  periodClose: { icon: 'flag-variant', tone: 'accent' },
  event: { icon: 'bell-outline', tone: 'activity' },
  holiday: { icon: 'star', tone: 'negative' },
  unlogged: { icon: 'calendar-question', tone: 'warning' },
} as const satisfies Record<string, EntryStyle>;

/** The icon and colour of each balance. */
export const BALANCE_STYLES = {
  daysOff: { icon: 'home-heart', tone: 'home' },
  vacation: ENTRY_STYLES.vacation,
} as const satisfies Record<string, EntryStyle>;
