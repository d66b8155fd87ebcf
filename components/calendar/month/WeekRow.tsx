import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { DayCell } from './DayCell';

import { BandShape, getColumnStyle } from '~/components/calendar/BandShape';
import type { GridWeek } from '~/domain/calendar/monthGrid';
import { intersectRanges, isDayInRange, type DayNumber, type DayRange } from '~/domain/dates';

const SHAPE_STYLE: ViewStyle = { top: 0, bottom: 0, marginHorizontal: 1.5, borderRadius: 13 };

interface WeekRowProps {
  week: GridWeek;
  selectedRange: DayRange | null;
  onPressDay(day: DayNumber): void;
}

/** Every row has the same height, which `getDayAtPoint` relies on. */
export function WeekRow({ week, selectedRange, onPressDay }: WeekRowProps): ReactElement {
  const selectedDays = selectedRange && intersectRanges(selectedRange, week);
  return (
    <View className="my-0.5 h-14 flex-row">
      {week.bands.map((band) => (
        <BandShape
          key={`${band.kind}:${band.startDay}`}
          band={band}
          week={week}
          style={SHAPE_STYLE}
        />
      ))}
      {selectedDays && (
        <View className="bg-accent" style={[getColumnStyle(selectedDays, week), SHAPE_STYLE]} />
      )}
      {week.days.map((gridDay, column) => (
        <DayCell
          key={column}
          gridDay={gridDay}
          isSelected={selectedDays !== null && isDayInRange(gridDay.day, selectedDays)}
          onPress={onPressDay}
        />
      ))}
    </View>
  );
}
