import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { EDGE_CLASSES } from './year/bandEdges';

import { ENTRY_STYLES } from '~/constants/entryStyles';
import { TINT_CLASSES } from '~/constants/theme';
import type { Band } from '~/domain/calendar/bands';
import { DAYS_PER_WEEK } from '~/domain/calendar/months';
import type { DayRange } from '~/domain/dates';

interface BandShapeProps {
  band: Band;
  week: DayRange;
  /** The vertical position, margins and corner radius. */
  style: ViewStyle;
  /** Draws the edge that identifies the kind without colour. */
  hasEdge?: boolean;
}

/** Positions a view across the columns of `range`, in a parent that is one week wide. */
export function getColumnStyle(range: DayRange, week: DayRange): ViewStyle {
  return {
    position: 'absolute',
    left: `${((range.startDay - week.startDay) / DAYS_PER_WEEK) * 100}%`,
    right: `${((week.endDay - range.endDay) / DAYS_PER_WEEK) * 100}%`,
  };
}

export function BandShape({ band, week, style, hasEdge }: BandShapeProps): ReactElement {
  const className =
    band.kind === 'unlogged'
      ? EDGE_CLASSES.unlogged
      : twMerge(TINT_CLASSES[ENTRY_STYLES[band.kind].tone], hasEdge && EDGE_CLASSES[band.kind]);
  return <View className={className} style={[getColumnStyle(band, week), style]} />;
}
