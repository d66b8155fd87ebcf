import type { ApiErrorCode, RefusedRecord } from '~/services/serviceError';

/** Thrown by a route to send the API's error body. */
export class ReplyError extends Error {
  constructor(
    readonly status: number,
    readonly code: ApiErrorCode,
    readonly refusedRecords?: RefusedRecord[]
  ) {
    super(`The request failed with ${code}`);
  }
}
