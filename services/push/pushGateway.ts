import type { ApiRequester } from '~/services/http/apiRequest';

export type PushPlatform = 'ios' | 'android';

export interface PushGateway {
  register(userId: string, token: string, platform: PushPlatform): Promise<void>;
  unregister(token: string): Promise<void>;
}

/** Builds the gateway for one sign-in. `client` sends requests with its access token. */
export type CreatePushGateway = (client: ApiRequester) => PushGateway;
