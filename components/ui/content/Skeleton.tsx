import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

/** A placeholder block for content that is loading; `className` gives its size. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={twMerge('rounded-2xl bg-surface', className)} />;
}
