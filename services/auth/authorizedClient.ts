import noop from 'lodash/noop';

import { type AccountDetails, requestTokens } from './accountApi';
import { isAccessTokenExpired, toStoredTokens } from './storedTokens';
import type { StoredTokens, TokenStore } from './tokenStore';

import type { Clock } from '~/services/clock';
import type { ApiRequest, ApiRequester } from '~/services/http/apiRequest';
import { getErrorCode, throwStorageError } from '~/services/serviceError';

export type RevocationCode = 'session_expired' | 'account_deleted';

export interface AuthorizedClient extends ApiRequester {
  /** Refreshes the token first if it has expired. */
  getAccessToken(): Promise<string>;
  getRefreshToken(): string;
  /** Stops all use of the token store and the callbacks. Requests can still be sent. */
  detach(): Promise<void>;
}

interface AuthorizedClientOptions {
  httpClient: ApiRequester;
  tokenStore: TokenStore;
  clock: Clock;
  tokens: StoredTokens;
  onRefreshed(details: AccountDetails): void;
  onRevoked(code: RevocationCode): void;
}

/** Sends requests as one sign-in, and repeats a request once after refreshing a refused token. */
export function createAuthorizedClient(options: AuthorizedClientOptions): AuthorizedClient {
  const { httpClient, tokenStore, clock } = options;
  let tokens = options.tokens;
  let activeRefresh: Promise<void> | null = null;
  let tokenWrite: Promise<void> = Promise.resolve();
  let isDetached = false;

  function reportRevocation(error: unknown): never {
    const code = getErrorCode(error);
    const isRevoked = code === 'session_expired' || code === 'account_deleted';
    if (isRevoked && !isDetached) options.onRevoked(code);
    throw error;
  }

  async function rotateTokens(): Promise<void> {
    const { refreshToken } = tokens;
    const response = await requestTokens(httpClient, '/auth/refresh', { refreshToken });
    const nextTokens = toStoredTokens(response, clock.now());
    if (!isDetached) {
      // Using the successor retires the stored token, so the successor must be stored first.
      tokenWrite = tokenStore.save(nextTokens);
      await tokenWrite.catch(throwStorageError);
      options.onRefreshed(response);
    }
    tokens = nextTokens;
  }

  function refreshTokens(): Promise<void> {
    activeRefresh ??= rotateTokens()
      .catch(reportRevocation)
      .finally(() => {
        activeRefresh = null;
      });
    return activeRefresh;
  }

  async function getAccessToken(): Promise<string> {
    if (isAccessTokenExpired(tokens, clock.now())) await refreshTokens();
    return tokens.accessToken;
  }

  function sendWithToken<Reply>(request: ApiRequest<Reply>, accessToken: string): Promise<Reply> {
    return httpClient.sendRequest({ ...request, accessToken }).catch(reportRevocation);
  }

  return {
    getAccessToken,
    getRefreshToken: () => tokens.refreshToken,
    async sendRequest(request) {
      const accessToken = await getAccessToken();
      try {
        return await sendWithToken(request, accessToken);
      } catch (error) {
        if (getErrorCode(error) !== 'invalid_token') throw error;
      }
      if (tokens.accessToken === accessToken) await refreshTokens();
      return sendWithToken(request, tokens.accessToken);
    },
    detach() {
      isDetached = true;
      return tokenWrite.catch(noop);
    },
  };
}
