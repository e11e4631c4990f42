import { i18n } from '../i18n';
import { formatDuration } from '../utils/formatDuration';
import { ApiError } from './ApiError';

export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return i18n.t('errors.unknown');
  }
  if (error.code === 'rate_limited' && error.retryAfterSeconds) {
    return i18n.t('errors.retryAfter', { duration: formatDuration(error.retryAfterSeconds * 1000) });
  }
  // A newer server can send a code that this build does not have.
  return i18n.t([`errors.${error.code}`, 'errors.unknown']);
}

/** Translated messages by field path. The server's own field messages are technical English. */
export function getFieldErrors(error: unknown): Record<string, string> {
  if (!(error instanceof ApiError)) {
    return {};
  }
  const message = error.code === 'validation_failed' ? i18n.t('common.validation.invalid') : getErrorMessage(error);
  return Object.fromEntries(Object.keys(error.fields).map((fieldPath) => [fieldPath, message]));
}
