import { getLanguage } from '../i18n';
import { hasErrorCode, readRetryAfterSeconds } from './ApiError';
import { requestWithHeaders } from './client';
import { getServerNow } from './serverClock';
import type { Schema } from './types';

export interface CodeTarget {
  phone: string;
  action: Schema<'VerificationAction'>;
}

function addSecondsToNow(seconds = 0): number {
  return getServerNow().getTime() + seconds * 1000;
}

/** Resolves to the epoch time at which another code can be requested. */
export async function requestCode(target: CodeTarget): Promise<number> {
  try {
    const response = await requestWithHeaders('post', '/auth/code', { body: { ...target, locale: getLanguage() } });
    return addSecondsToNow(readRetryAfterSeconds(response));
  } catch (error) {
    // The code that started the wait was sent, so the user can go on to enter it.
    if (hasErrorCode(error, 'code_resend_too_soon')) {
      return addSecondsToNow(error.retryAfterSeconds);
    }
    throw error;
  }
}
