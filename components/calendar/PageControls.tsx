import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '~/components/ui';

interface PageControlsProps extends PropsWithChildren {
  page: number;
  minPage: number;
  maxPage: number;
  previousLabel: string;
  nextLabel: string;
  onChangePage(page: number): void;
}

/** The tap alternative to swiping. Its children fill the space between the two arrows. */
export function PageControls({
  page,
  minPage,
  maxPage,
  previousLabel,
  nextLabel,
  onChangePage,
  children,
}: PageControlsProps): ReactElement {
  return (
    <View className="-mx-3 -my-2 flex-row items-center">
      <IconButton
        icon="chevron-left"
        variant="plain"
        label={previousLabel}
        disabled={page <= minPage}
        onPress={() => onChangePage(page - 1)}
      />
      <View className="flex-1 flex-row items-center justify-center gap-1">{children}</View>
      <IconButton
        icon="chevron-right"
        variant="plain"
        label={nextLabel}
        disabled={page >= maxPage}
        onPress={() => onChangePage(page + 1)}
      />
    </View>
  );
}
