import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Figure, type FigureProps, isLongValue } from './Figure';

/** One or two figures at opposite ends of a row, in the same size. */
export function FigureRow({ figures }: { figures: FigureProps[] }): ReactElement {
  const isCompact = figures.some(({ value }) => isLongValue(value));
  return (
    <View className="flex-row items-end gap-4">
      {figures.map((figure, index) => (
        <Figure key={index} {...figure} isCompact={isCompact} isTrailing={index > 0} />
      ))}
    </View>
  );
}
