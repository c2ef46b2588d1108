import { t } from 'i18next';

import { ApiError } from '../api/errors';

export function getErrorMessage(error: unknown): string {
  const fallback = t('errors.internal_error');
  // A newer server can send a code that this version does not know.
  return error instanceof ApiError ? t(`errors.${error.code}`, { defaultValue: fallback }) : fallback;
}
