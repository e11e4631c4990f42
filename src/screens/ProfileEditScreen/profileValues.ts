import { z } from 'zod';

import type { Schema } from '../../api';
import type { Profile, RequiredField } from '../../api/profile';
import { createFullNameSchema } from '../../auth';
import { i18n } from '../../i18n';
import { createTextSchema, formatAmount, formatMoney, parseAmountKurus } from '../../utils';

export const MAX_BIO_LENGTH = 1000;
const MAX_LICENSE_LENGTH = 50;
const MAX_ADDRESS_LENGTH = 300;
const MAX_PRICE_KURUS = 100_000 * 100;

export type ProfileValues = ReturnType<typeof toProfileValues>;

export interface ChecklistItem {
  field: RequiredField;
  isComplete: boolean;
}

export function toProfileValues(profile: Profile) {
  const formatPrice = (price: number | null) => (price === null ? '' : formatAmount(price));
  return {
    fullName: profile.fullName,
    bio: profile.bio,
    specialties: profile.specialties,
    licenseNo: profile.licenseNo ?? '',
    city: profile.city ?? '',
    district: profile.district ?? '',
    modes: profile.modes,
    priceOnline: formatPrice(profile.priceOnline),
    priceInPerson: formatPrice(profile.priceInPerson),
    clinicAddress: profile.clinicAddress ?? '',
  };
}

/** Call it during render, so that its messages follow the language. */
export function createProfileSchema() {
  const priceSchema = z
    .string()
    .trim()
    .refine((text) => text === '' || parseAmountKurus(text) !== null, i18n.t('common.validation.amountFormat'))
    .transform(parseAmountKurus)
    .refine(
      (price) => price === null || price <= MAX_PRICE_KURUS,
      i18n.t('profile.priceTooHigh', { max: formatMoney(MAX_PRICE_KURUS) }),
    );

  return z.object({
    fullName: createFullNameSchema(),
    bio: createTextSchema(MAX_BIO_LENGTH),
    specialties: z.custom<Schema<'Specialty'>[]>(),
    licenseNo: createTextSchema(MAX_LICENSE_LENGTH),
    city: z.string(),
    district: z.string(),
    modes: z.custom<Schema<'Mode'>[]>(),
    priceOnline: priceSchema,
    priceInPerson: priceSchema,
    clinicAddress: createTextSchema(MAX_ADDRESS_LENGTH),
  });
}

/** Applies the server's `requirements` to unsaved `values`. */
export function buildChecklist(requirements: Profile['publishRequirements'], values: ProfileValues): ChecklistItem[] {
  return requirements
    .filter(({ mode }) => mode === null || values.modes.includes(mode))
    .map(({ field }) => {
      const value = values[field];
      return { field, isComplete: (typeof value === 'string' ? value.trim() : value).length > 0 };
    });
}
