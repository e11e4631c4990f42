import { z } from 'zod';

import { i18n } from '../i18n';

/** Trimmed text of at most `maxLength` characters. It may be empty. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, i18n.t('common.validation.tooLong', { max: maxLength }));
}
