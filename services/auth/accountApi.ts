import { z } from 'zod';

import { ACCEPTED_REPLY, type ApiRequester, NO_CONTENT_REPLY } from '~/services/http/apiRequest';
import { type ApiErrorCode, getErrorCode, ServiceError } from '~/services/serviceError';
import type { components } from '~/types/api';

export type AccountDetails = components['schemas']['AccountDetails'];
export type TokenResponse = components['schemas']['TokenResponse'];

const detailsSchema = z.object({
  userId: z.string(),
  email: z.string(),
  emailConfirmed: z.boolean(),
});

const tokensSchema = detailsSchema.extend({
  accessToken: z.string(),
  refreshToken: z.string(),
  passwordRemoved: z.boolean(),
});

const DETAILS_REPLY = { expectedStatus: 200, replySchema: detailsSchema };
const TOKENS_REPLY = { expectedStatus: 200, replySchema: tokensSchema };

interface Credentials {
  email: string;
  password: string;
}

interface TokenRequestBodies {
  '/auth/signup': Credentials;
  '/auth/login': Credentials;
  '/auth/refresh': { refreshToken: string };
  '/auth/magic/confirm': { email: string; code: string };
  '/auth/reset/confirm': Credentials & { code: string };
}

export function requestTokens<Path extends keyof TokenRequestBodies>(
  client: ApiRequester,
  path: Path,
  body: TokenRequestBodies[Path]
): Promise<TokenResponse> {
  return client.sendRequest({ method: 'POST', path, body, ...TOKENS_REPLY });
}

/**
 * Returns the error handler of a request that sets a password. If an attempt took effect but its
 * reply was lost, the retry fails with `replayErrorCode`, and a login finds out whether it did.
 */
function createLoginFallback(
  client: ApiRequester,
  credentials: Credentials,
  replayErrorCode: ApiErrorCode
): (error: unknown) => Promise<TokenResponse> {
  return async (error) => {
    const isReplayPossible =
      error instanceof ServiceError && error.code === replayErrorCode && error.wasRetried;
    if (!isReplayPossible) throw error;
    return requestTokens(client, '/auth/login', credentials).catch((loginError: unknown) =>
      Promise.reject(getErrorCode(loginError) === 'invalid_credentials' ? error : loginError)
    );
  };
}

export function createAccount(
  client: ApiRequester,
  credentials: Credentials
): Promise<TokenResponse> {
  return requestTokens(client, '/auth/signup', credentials).catch(
    createLoginFallback(client, credentials, 'email_taken')
  );
}

export function resetPassword(
  client: ApiRequester,
  credentials: Credentials,
  code: string
): Promise<TokenResponse> {
  return requestTokens(client, '/auth/reset/confirm', { ...credentials, code }).catch(
    createLoginFallback(client, credentials, 'invalid_code')
  );
}

export async function requestMailedCode(
  client: ApiRequester,
  path: '/auth/magic' | '/auth/reset',
  email: string
): Promise<void> {
  await client.sendRequest({ method: 'POST', path, body: { email }, ...ACCEPTED_REPLY });
}

export async function revokeRefreshToken(
  client: ApiRequester,
  refreshToken: string
): Promise<void> {
  const body = { refreshToken };
  await client.sendRequest({ method: 'POST', path: '/auth/logout', body, ...NO_CONTENT_REPLY });
}

export function fetchAccountDetails(client: ApiRequester): Promise<AccountDetails> {
  return client.sendRequest({ method: 'GET', path: '/account', ...DETAILS_REPLY });
}

export function submitConfirmationCode(
  client: ApiRequester,
  code: string
): Promise<AccountDetails> {
  const path = '/auth/email/confirm';
  return client.sendRequest({ method: 'POST', path, body: { code }, ...DETAILS_REPLY });
}

export async function requestConfirmationCode(client: ApiRequester): Promise<void> {
  await client.sendRequest({ method: 'POST', path: '/auth/email/resend', ...ACCEPTED_REPLY });
}

/** Also resolves when the account is already deleted, as it is after a lost reply. */
export async function deleteServerAccount(client: ApiRequester): Promise<void> {
  try {
    await client.sendRequest({ method: 'DELETE', path: '/account', ...NO_CONTENT_REPLY });
  } catch (error) {
    if (getErrorCode(error) !== 'account_deleted') throw error;
  }
}
