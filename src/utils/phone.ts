import { z } from 'zod';

import { i18n } from '../i18n';

export const COUNTRY_CALLING_CODE = '+90';

/** Strips formatting and the international, country and trunk prefixes. No national number starts with 0 or 90. */
export function extractNationalDigits(text: string): string {
  return text.replace(/\D/g, '').replace(/^0*(90)?0*/, '');
}

/** Returns the E.164 form, or null unless `text` is a Turkish mobile number. */
export function normalizePhone(text: string): string | null {
  const digits = extractNationalDigits(text);
  return /^5\d{9}$/.test(digits) ? COUNTRY_CALLING_CODE + digits : null;
}

/** "+90 532 123 45 67" */
export function formatPhone(phone: string): string {
  return phone.replace(/^(\+90)(\d{3})(\d{3})(\d{2})(\d{2})$/, '$1 $2 $3 $4 $5');
}

/** Validates typed text and outputs E.164. Call it during render, so that its messages follow the language. */
export function createPhoneSchema() {
  return z.string().transform((text, context) => {
    const phone = normalizePhone(text);
    if (phone) {
      return phone;
    }
    const isLandline = /^[^5]/.test(extractNationalDigits(text));
    context.addIssue(i18n.t(isLandline ? 'errors.phone_not_mobile' : 'common.validation.mobilePhone'));
    return z.NEVER;
  });
}
