import { z } from 'zod';

import type { ApiErrorCode, RefusedRecord } from '~/services/serviceError';

// A `Record` makes the compiler check this list against the generated union.
const API_ERROR_CODES: Record<ApiErrorCode, true> = {
  account_deleted: true,
  body_too_large: true,
  email_taken: true,
  internal_error: true,
  invalid_code: true,
  invalid_credentials: true,
  invalid_email: true,
  invalid_records: true,
  invalid_request: true,
  invalid_token: true,
  method_not_allowed: true,
  not_found: true,
  rate_limited: true,
  service_unavailable: true,
  session_expired: true,
};

/** A captive portal's JSON may also have a `code`, so only the API's own codes match. */
export const errorReplySchema = z.object({
  code: z.enum(Object.keys(API_ERROR_CODES) as ApiErrorCode[]),
  message: z.string(),
  refusedRecords: z.array(z.custom<RefusedRecord>()).optional(),
});
