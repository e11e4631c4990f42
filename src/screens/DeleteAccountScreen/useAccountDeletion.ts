import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, hasErrorCode } from '../../api';
import { useDeleteAccount } from '../../api/account';
import { useSession, useVerifiedAction } from '../../auth';
import { useConfirm, useSnackbar } from '../../components';

export function useAccountDeletion() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const runVerified = useVerifiedAction();
  const { signOut } = useSession();
  const { showMessage } = useSnackbar();
  const mutation = useDeleteAccount();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function deleteAccount() {
    setErrorMessage(undefined);
    const isConfirmed = await confirm({
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage'),
      confirmLabel: t('account.deletion.confirm'),
      isDestructive: true,
    });
    try {
      if (isConfirmed && (await runVerified('delete_account', mutation.mutateAsync)).isCompleted) {
        await signOut();
        showMessage(t('account.deletion.deleted'));
      }
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      // An earlier attempt whose response was lost may have deleted the account. Expiry alone keeps the cache.
      if (hasErrorCode(error, 'unauthenticated')) {
        await signOut();
      }
    }
  }

  return { deleteAccount, isDeleting: mutation.isPending, errorMessage };
}
