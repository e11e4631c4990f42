import { useMutation } from '@tanstack/react-query';

import { api, queryRoots, useInvalidateQueries, usePagedQuery, type Schema } from '.';

export type LedgerEntry = Schema<'LedgerEntryRead'>;
export type LedgerEntryType = Schema<'LedgerEntryType'>;
export type LedgerCategory = Schema<'LedgerCategory'>;
export type MonthTotals = Schema<'MonthTotals'>;

export function useLedger(month: string) {
  return usePagedQuery({
    queryKey: [...queryRoots.ledger, month],
    fetchPage: (cursor, signal) => api.get('/ledger-entries', { query: { month, cursor }, signal }),
  });
}

function useInvalidateTotals() {
  const invalidate = useInvalidateQueries();
  return () => invalidate('ledger', 'reports', 'dashboard');
}

export function useSaveLedgerEntry(entryId: string) {
  return useMutation({
    mutationFn: (body: Schema<'LedgerEntryWrite'>) =>
      api.put('/ledger-entries/{entry_id}', { path: { entry_id: entryId }, body }),
    onSuccess: useInvalidateTotals(),
  });
}

export function useDeleteLedgerEntry() {
  return useMutation({
    mutationFn: (entryId: string) => api.delete('/ledger-entries/{entry_id}', { path: { entry_id: entryId } }),
    onSettled: useInvalidateTotals(),
  });
}
