import { z, type ZodType } from 'zod';

export interface ApiRequest<Reply> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  query?: Record<string, string>;
  body?: unknown;
  accessToken?: string;
  timeoutMs?: number;
  /** A success with another status or shape did not come from the API. */
  expectedStatus: number;
  replySchema: ZodType<Reply>;
}

export interface ApiRequester {
  /** Rejects with a `ServiceError`. */
  sendRequest<Reply>(request: ApiRequest<Reply>): Promise<Reply>;
}

export const ACCEPTED_REPLY = { expectedStatus: 202, replySchema: z.unknown() };
export const NO_CONTENT_REPLY = { expectedStatus: 204, replySchema: z.unknown() };
