import { useTranslation } from 'react-i18next';

import { useDeleteLedgerEntry, type LedgerEntry } from '../../api/ledger';
import { useConfirm, useSnackbar } from '../../components';
import { formatMoney } from '../../utils';

export function useRemoveEntry(onRemoved?: () => void) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showMessage, showError } = useSnackbar();
  const deletion = useDeleteLedgerEntry();

  async function removeEntry(entry: LedgerEntry) {
    const isConfirmed = await confirm({
      title: t('finance.entry.deleteTitle'),
      message: t('finance.entry.deleteMessage', { amount: formatMoney(entry.amount) }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await deletion.mutateAsync(entry.id);
      showMessage(t('finance.entry.deleted'));
      onRemoved?.();
    } catch (error) {
      showError(error);
    }
  }

  return { removeEntry, isRemoving: deletion.isPending };
}
