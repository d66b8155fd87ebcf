import type { LiveSocket, OpenLiveSocket } from './liveSocket';

import { createBackoffTimer } from '~/services/backoff';

export const UNAUTHORIZED_CLOSE_CODE = 4401;

const INITIAL_RECONNECT_DELAY_MS = 2_000;
const MAX_RECONNECT_DELAY_MS = 120_000;

export interface LiveUpdates {
  /** While enabled, it keeps one socket open and reconnects with backoff. */
  setEnabled(isEnabled: boolean): void;
}

interface LiveUpdatesOptions {
  apiUrl: string;
  openLiveSocket: OpenLiveSocket;
  getAccessToken(): Promise<string>;
  /** Called when a pull is due. */
  onSignal(): void;
}

export function createLiveUpdates(options: LiveUpdatesOptions): LiveUpdates {
  const socketUrl = `${options.apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/sync/live`;
  const reconnectTimer = createBackoffTimer(INITIAL_RECONNECT_DELAY_MS, MAX_RECONNECT_DELAY_MS);
  let socket: LiveSocket | null = null;
  let isEnabled = false;

  function openSocket(accessToken: string): LiveSocket {
    return options.openLiveSocket(socketUrl, {
      onOpen: () => socket?.send(JSON.stringify({ accessToken })),
      // Both `ready` and `changed` ask for a pull.
      onMessage() {
        reconnectTimer.reset();
        options.onSignal();
      },
      onClose(closeCode) {
        socket = null;
        reconnectTimer.schedule(connectSocket);
        // The pull refreshes the token, or finds that the sign-in or the account has ended.
        if (closeCode === UNAUTHORIZED_CLOSE_CODE) options.onSignal();
      },
    });
  }

  async function connectSocket(): Promise<void> {
    try {
      const accessToken = await options.getAccessToken();
      if (isEnabled) socket ??= openSocket(accessToken);
    } catch {
      if (isEnabled) reconnectTimer.schedule(connectSocket);
    }
  }

  return {
    setEnabled(shouldEnable) {
      if (shouldEnable === isEnabled) return;
      isEnabled = shouldEnable;
      reconnectTimer.reset();
      socket?.close();
      socket = null;
      if (isEnabled) void connectSocket();
    },
  };
}
