import auth from './en/auth.json';
import { t } from './index';

import type { ServiceErrorCode } from '~/services/serviceError';

function hasOwnText(code: string): code is keyof typeof auth.errors {
  return code in auth.errors;
}

export function describeServiceError(code: ServiceErrorCode): string {
  return t(`auth.errors.${hasOwnText(code) ? code : 'other'}`);
}
