import { type AxiosError, create as createAxiosInstance, isAxiosError } from 'axios';
import axiosRetry from 'axios-retry';

import type { ApiRequest, ApiRequester } from './apiRequest';
import type { Connectivity } from './connectivity';
import { errorReplySchema } from './errorReply';
import type { HttpTransport } from './httpTransport';

import { ServiceError } from '~/services/serviceError';

const MAX_ATTEMPT_COUNT = 3;
const INITIAL_RETRY_DELAY_MS = 250;
// Above the 20 s for which the server may queue a login.
const DEFAULT_TIMEOUT_MS = 30_000;

function isRetryable(error: AxiosError): boolean {
  return !error.response || error.response.status >= 500;
}

// The axios error is not kept as the cause, because it holds the request's password and tokens.
function toServiceError(error: unknown, route: string): ServiceError {
  if (!isAxiosError(error)) return new ServiceError('unexpected', `${route}: ${String(error)}`);

  const reply = errorReplySchema.safeParse(error.response?.data).data;
  if (!reply) return new ServiceError('unreachable', `${route}: ${error.message}`);
  return new ServiceError(reply.code, `${route}: ${reply.message}`, {
    refusedRecords: reply.refusedRecords,
    wasRetried: Boolean(error.config?.['axios-retry']?.retryCount),
  });
}

/** Sends API requests with retries, and accepts only replies in the API's own shape. */
export function createHttpClient(
  { apiUrl, adapter }: HttpTransport,
  connectivity: Connectivity
): ApiRequester {
  const axiosInstance = createAxiosInstance({
    baseURL: apiUrl,
    adapter,
    maxRedirects: 0,
    // Sign-out cannot clear the platform's HTTP disk cache.
    headers: { 'Cache-Control': 'no-store' },
  });
  axiosRetry(axiosInstance, {
    retries: MAX_ATTEMPT_COUNT - 1,
    retryCondition: isRetryable,
    retryDelay: (retryNumber) => INITIAL_RETRY_DELAY_MS * 2 ** (retryNumber - 1),
    shouldResetTimeout: true,
  });

  return {
    async sendRequest<Reply>(request: ApiRequest<Reply>) {
      const route = `${request.method} ${request.path}`;
      if (!connectivity.isOnline()) throw new ServiceError('offline', `${route}: no network link`);

      const response = await axiosInstance
        .request({
          method: request.method,
          url: request.path,
          params: request.query,
          data: request.body,
          timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
          headers: request.accessToken ? { Authorization: `Bearer ${request.accessToken}` } : {},
        })
        .catch((error: unknown) => Promise.reject(toServiceError(error, route)));

      const reply = request.replySchema.safeParse(response.data);
      if (response.status !== request.expectedStatus || !reply.success) {
        throw new ServiceError('unreachable', `${route}: unexpected ${response.status} reply`);
      }
      return reply.data;
    },
  };
}
