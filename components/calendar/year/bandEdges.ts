import type { BandKind } from '~/domain/calendar/bands';

const ACTIVITY_EDGE = 'border border-dotted border-activity';

/** A small month has no room for icons, so each tint also has an edge that differs in shape. */
export const EDGE_CLASSES: Record<BandKind, string> = {
  onBoard: 'border border-onboard/60',
  travel: 'border-t-2 border-travel/70',
  home: 'border-0',
  vacation: 'border-b-2 border-vacation/70',
  training: ACTIVITY_EDGE,
  sick: ACTIVITY_EDGE,
  standby: ACTIVITY_EDGE,
  unpaid: ACTIVITY_EDGE,
  unlogged: 'border border-dashed border-warning/60',
};
