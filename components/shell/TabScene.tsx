import { useNavigationState } from 'expo-router/react-navigation';
import type { PropsWithChildren, ReactElement } from 'react';

import { PausableAccountProvider } from '~/contexts/SessionContext';

/**
 * A visited tab stays mounted. This pauses its records while another tab is selected. Focus would
 * be the wrong condition, because a back swipe shows the selected tab before it has focus.
 */
export function TabScene({
  routeKey,
  children,
}: PropsWithChildren<{ routeKey: string }>): ReactElement {
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === routeKey);
  return <PausableAccountProvider isPaused={!isSelected}>{children}</PausableAccountProvider>;
}
