import type { AxiosAdapter } from 'axios';

import { ReplyError } from './replyError';
import type { RouteReply, RouteRequest, Routes } from './routes';
import type { SessionRegistry } from './sessionRegistry';

import { getRoute, settleReply } from '~/dev/standIns/axiosReply';
import type { LiveSocketHandlers, OpenLiveSocket } from '~/services/sync/liveSocket';
import { UNAUTHORIZED_CLOSE_CODE } from '~/services/sync/liveUpdates';

function handleRequest(routes: Routes, route: string, request: RouteRequest): RouteReply {
  try {
    const handleRoute = routes[route];
    if (!handleRoute) throw new ReplyError(404, 'not_found');
    return handleRoute(request);
  } catch (error) {
    if (!(error instanceof ReplyError)) throw error;
    const { status, code, message, refusedRecords } = error;
    return [status, { code, message, refusedRecords }];
  }
}

export function createRoutesAdapter(routes: Routes): AxiosAdapter {
  return async (config) => {
    const [status, body] = handleRequest(routes, getRoute(config), {
      body: JSON.parse(config.data ?? '{}'),
      since: config.params?.since,
      accessToken: String(config.headers.Authorization).replace('Bearer ', ''),
    });
    return settleReply(config, status, body);
  };
}

/** Delivers events through promises, so it works under fake timers. */
export function createSocketOpener(sessions: SessionRegistry): OpenLiveSocket {
  return (_url, handlers) => {
    let isClosed = false;

    function deliverEvent(callHandler: () => void): void {
      void Promise.resolve().then(() => isClosed || callHandler());
    }

    const serverSide: LiveSocketHandlers = {
      onOpen: () => deliverEvent(handlers.onOpen),
      onMessage: (text) => deliverEvent(() => handlers.onMessage(text)),
      onClose: (closeCode) => deliverEvent(() => handlers.onClose(closeCode)),
    };
    serverSide.onOpen();

    return {
      send(text) {
        try {
          sessions.authenticate(JSON.parse(text).accessToken).sockets.add(serverSide);
          serverSide.onMessage('{"type":"ready"}');
        } catch {
          serverSide.onClose(UNAUTHORIZED_CLOSE_CODE);
        }
      },
      close() {
        isClosed = true;
      },
    };
  };
}
