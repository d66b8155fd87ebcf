import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { createNetInfoConnectivity } from './netInfoConnectivity';
import { secureTokenStore } from './secureTokenStore';
import { openWebSocket } from './webSocket';

import type { AccountServices } from '~/services/accountServices';
import { createHttpPushGateway } from '~/services/push/httpPushGateway';

export function createDeviceAccountServices(apiUrl: string): AccountServices {
  return {
    clock: { now: () => Date.now() },
    createId: randomUUID,
    storage: AsyncStorage,
    tokenStore: secureTokenStore,
    httpTransport: { apiUrl },
    openLiveSocket: openWebSocket,
    connectivity: createNetInfoConnectivity(),
    createPushGateway: createHttpPushGateway,
    pushPlatform: Platform.OS === 'ios' ? 'ios' : 'android',
  };
}
