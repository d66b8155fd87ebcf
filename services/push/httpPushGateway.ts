import type { PushGateway } from './pushGateway';

import { type ApiRequester, NO_CONTENT_REPLY } from '~/services/http/apiRequest';

/** The server takes the user from the access token, so `userId` is not sent. */
export function createHttpPushGateway(client: ApiRequester): PushGateway {
  return {
    async register(_userId, token, platform) {
      const body = { token, platform };
      await client.sendRequest({ method: 'PUT', path: '/push-token', body, ...NO_CONTENT_REPLY });
    },
    async unregister(token) {
      const body = { token };
      await client.sendRequest({
        method: 'DELETE',
        path: '/push-token',
        body,
        ...NO_CONTENT_REPLY,
      });
    },
  };
}
