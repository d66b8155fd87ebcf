import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { TINT_CLASSES, type Tone } from '~/constants/theme';

export function Card({
  tone = 'muted',
  className,
  ...props
}: ViewProps & { tone?: Tone }): ReactElement {
  return <View className={twMerge('rounded-2xl p-4', TINT_CLASSES[tone], className)} {...props} />;
}
