import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Connectivity } from '~/services/http/connectivity';
import { createObservable } from '~/services/observable';

/** Call once: the listeners last as long as the process. */
export function createNetInfoConnectivity(): Connectivity {
  const isOnline = createObservable(true);

  // By default NetInfo polls a third-party host. Sync finds out by itself whether the API answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => isOnline.setValue(state.isConnected !== false));

  // iOS reports no network change that happened while the app was in the background.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') NetInfo.refresh();
  });

  return { isOnline: isOnline.getValue, subscribe: isOnline.subscribe };
}
