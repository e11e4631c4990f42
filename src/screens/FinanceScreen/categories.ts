import type { LedgerCategory, LedgerEntryType } from '../../api/ledger';
import type { IconName } from '../../components';

export const ENTRY_TYPES = ['income', 'expense'] as const;

export const ENTRY_TYPE_TONES = { income: 'primary', expense: 'expense' } as const;

export const CATEGORIES_BY_TYPE: Record<LedgerEntryType, LedgerCategory[]> = {
  income: ['session', 'package', 'consulting', 'other'],
  expense: ['rent', 'utilities', 'equipment', 'marketing', 'training', 'tax', 'other'],
};

export const CATEGORY_ICONS: Record<LedgerCategory, IconName> = {
  session: 'account-check',
  package: 'package-variant-closed',
  consulting: 'briefcase',
  rent: 'home-city',
  utilities: 'flash',
  equipment: 'scale-bathroom',
  marketing: 'bullhorn',
  training: 'school',
  tax: 'bank',
  other: 'dots-horizontal',
};
