import { z } from 'zod';

import { i18n } from '../i18n';

const MIN_FULL_NAME_LENGTH = 2;
const MAX_FULL_NAME_LENGTH = 100;

/** Call it during render, so that its messages follow the language. */
export function createFullNameSchema() {
  return z
    .string()
    .trim()
    .min(MIN_FULL_NAME_LENGTH, i18n.t('auth.signUp.nameRequired'))
    .max(MAX_FULL_NAME_LENGTH, i18n.t('common.validation.tooLong', { max: MAX_FULL_NAME_LENGTH }));
}
