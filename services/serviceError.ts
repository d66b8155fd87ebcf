import type { components } from '~/types/api';

export type ApiErrorCode = components['schemas']['ErrorCode'];
export type RefusalReason = components['schemas']['RefusalReason'];
export type RefusedRecord = components['schemas']['RefusedRecord'];

export type ServiceErrorCode =
  | ApiErrorCode
  /** The device has no network link. */
  | 'offline'
  /** No reply came from the API: a timeout, a dropped link, a proxy or a captive portal. */
  | 'unreachable'
  | 'storage_failed'
  | 'signed_out'
  | 'unexpected';

interface ServiceErrorDetails {
  cause?: unknown;
  refusedRecords?: RefusedRecord[];
  wasRetried?: boolean;
}

/** The rejection of every session, store and sync action. Screens translate `code`. */
export class ServiceError extends Error {
  readonly code: ServiceErrorCode;
  readonly refusedRecords: RefusedRecord[];
  /** Whether an earlier attempt, whose reply was lost, may have taken effect. */
  readonly wasRetried: boolean;

  constructor(code: ServiceErrorCode, message: string, details: ServiceErrorDetails = {}) {
    super(message, { cause: details.cause });
    this.name = 'ServiceError';
    this.code = code;
    this.refusedRecords = details.refusedRecords ?? [];
    this.wasRetried = details.wasRetried ?? false;
  }
}

export function getErrorCode(error: unknown): ServiceErrorCode {
  return error instanceof ServiceError ? error.code : 'unexpected';
}

export function throwStorageError(cause: unknown): never {
  throw new ServiceError('storage_failed', `Device storage failed: ${String(cause)}`, { cause });
}
