import { useMutation } from '@tanstack/react-query';

import { useSession } from '../auth';
import { api, useInvalidateQueries, type Schema } from '.';

// Both calls cover every row of the account, which takes longest for a large practice.
const WHOLE_ACCOUNT_TIMEOUT_MS = 120_000;

export function useUpdateAccount() {
  const { updateUser } = useSession();
  const invalidate = useInvalidateQueries();
  return useMutation({
    mutationFn: (body: Schema<'UserUpdate'>) => api.patch('/users/me', { body }),
    async onSuccess(user) {
      await updateUser(user);
      void invalidate('profile', 'dietitians', 'programs', 'notifications', 'reminders');
    },
  });
}

export function useChangePhone() {
  const { updateUser } = useSession();
  return useMutation({
    mutationFn: (phone: string) => api.put('/users/me/phone', { body: { phone } }),
    onSuccess: (user) => updateUser(user),
  });
}

export function useDeleteAccount() {
  return useMutation({ mutationFn: () => api.delete('/users/me', { timeoutMs: WHOLE_ACCOUNT_TIMEOUT_MS }) });
}

/** The JSON file as bytes, which the app saves without parsing. */
export function downloadExport(): Promise<Uint8Array> {
  return api.download('/users/me/export', { timeoutMs: WHOLE_ACCOUNT_TIMEOUT_MS });
}
