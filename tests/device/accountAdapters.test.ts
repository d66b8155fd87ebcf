import * as SecureStore from 'expo-secure-store';
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createNetInfoConnectivity } from '~/services/device/netInfoConnectivity';
import { secureTokenStore } from '~/services/device/secureTokenStore';
import { flushPromises } from '~/tests/support/testDevice';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

// Only NetInfo's native half is mocked, because its JavaScript does the reachability polling.
describe('NetInfo connectivity', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
    globalThis.fetch = jest.fn(() => new Promise(() => {}));
  });

  it('contacts no host to find out whether the device is online', async () => {
    const connectivity = createNetInfoConnectivity();

    await jest.advanceTimersByTimeAsync(120_000);

    expect(connectivity.isOnline()).toBe(true);
    expect(fetch).not.toHaveBeenCalled();
  });

  it('goes offline when the network link is lost', async () => {
    const connectivity = createNetInfoConnectivity();
    await flushPromises();

    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'none', isConnected: false });

    expect(connectivity.isOnline()).toBe(false);
  });
});

describe('the secure token store', () => {
  const tokens = { userId: 'user', accessToken: 'access', refreshToken: 'refresh', receivedAt: 1 };

  it('loads what it saved', async () => {
    await secureTokenStore.save(tokens);

    expect(await secureTokenStore.load()).toEqual(tokens);
  });

  it('loads nothing after it is cleared', async () => {
    await secureTokenStore.save(tokens);

    await secureTokenStore.clear();

    expect(await secureTokenStore.load()).toBeNull();
  });

  it('keeps the tokens out of backups that reach another phone', async () => {
    await secureTokenStore.save(tokens);

    expect(jest.mocked(SecureStore.setItemAsync).mock.lastCall?.[2]).toEqual({
      keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    });
  });
});
