import type { Connectivity } from '~/services/http/connectivity';
import { createObservable } from '~/services/observable';

export interface SwitchableConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
}

export function createSwitchableConnectivity(isInitiallyOnline = true): SwitchableConnectivity {
  const isOnline = createObservable(isInitiallyOnline);
  return {
    isOnline: isOnline.getValue,
    subscribe: isOnline.subscribe,
    setOnline: isOnline.setValue,
  };
}
