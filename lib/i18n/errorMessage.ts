import { AppError } from '@/domain/errors';
import { i18n } from '@/locales';

/** Returns the user-facing message for any thrown value. */
export function getErrorMessage(error: unknown): string {
  const defaultValue = i18n.t('errors.UNKNOWN');
  if (!(error instanceof AppError)) return defaultValue;
  return i18n.t(error.code.replace('/', ':errors.'), { ...error.values, defaultValue });
}
