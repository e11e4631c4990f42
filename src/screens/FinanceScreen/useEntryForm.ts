import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';

import { getServerNow } from '../../api';
import { useSaveLedgerEntry, type LedgerCategory, type LedgerEntry, type LedgerEntryType } from '../../api/ledger';
import { useForm } from '../../hooks';
import { createTextSchema, formatAmount, formatMoney, parseAmountKurus, toDateKey } from '../../utils';
import { ENTRY_TYPES } from './categories';

const MAX_AMOUNT_KURUS = 10_000_000 * 100;
export const MAX_MEMO_LENGTH = 500;

interface EntryValues {
  type: LedgerEntryType;
  amount: string;
  category: LedgerCategory | null;
  date: string;
  memo: string;
}

function buildInitialValues(entry: LedgerEntry | undefined, month: string): EntryValues {
  if (entry) {
    const { type, category, date } = entry;
    return { type, amount: formatAmount(entry.amount), category, date, memo: entry.memo ?? '' };
  }
  const today = toDateKey(getServerNow());
  const date = today.startsWith(month) ? today : `${month}-01`;
  return { type: 'expense', amount: '', category: null, date, memo: '' };
}

/** Edits `entry`, or without one creates an entry dated in `month`. `onSaved` receives the saved date. */
export function useEntryForm(entry: LedgerEntry | undefined, month: string, onSaved: (date: string) => void) {
  const { t } = useTranslation();
  const [entryId] = useState(() => entry?.id ?? generateUuid());
  const save = useSaveLedgerEntry(entryId);
  const amountTooLarge = t('finance.entry.amountTooLarge', { max: formatMoney(MAX_AMOUNT_KURUS) });

  return useForm({
    initialValues: buildInitialValues(entry, month),
    schema: z.object({
      type: z.enum(ENTRY_TYPES),
      amount: z
        .string()
        .transform(parseAmountKurus)
        .pipe(z.number(t('common.validation.amountFormat')).max(MAX_AMOUNT_KURUS, amountTooLarge)),
      category: z.custom<LedgerCategory>((category) => category !== null, t('finance.entry.categoryRequired')),
      date: z.string(),
      memo: createTextSchema(MAX_MEMO_LENGTH),
    }),
    async onSubmit(body) {
      await save.mutateAsync(body);
      onSaved(body.date);
    },
  });
}
