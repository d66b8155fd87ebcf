import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

/** Such as `GET /sync`. */
export function getRoute(config: InternalAxiosRequestConfig): string {
  return `${config.method?.toUpperCase()} ${config.url}`;
}

/** Returns or throws the reply as axios's own adapters do. */
export function settleReply(
  config: InternalAxiosRequestConfig,
  status: number,
  body: unknown = ''
): AxiosResponse {
  const data = typeof body === 'string' ? body : JSON.stringify(body);
  const response = { config, status, data, statusText: '', headers: {} };
  if (config.validateStatus?.(status) ?? true) return response;
  const message = `Request failed with status code ${status}`;
  throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
}
