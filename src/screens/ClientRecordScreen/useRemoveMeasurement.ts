import { useTranslation } from 'react-i18next';

import { useDeleteMeasurement, type Measurement } from '../../api/records';
import { useConfirm, useSnackbar } from '../../components';
import { formatDate } from '../../utils';

export function useRemoveMeasurement(recordId: string, onRemoved?: () => void) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showError } = useSnackbar();
  const deletion = useDeleteMeasurement(recordId);

  async function removeMeasurement({ id, date }: Measurement) {
    const isConfirmed = await confirm({
      title: t('records.measurements.deleteTitle'),
      message: t('records.measurements.deleteMessage', { date: formatDate(date, 'dayMonthYear') }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(id, { onSuccess: onRemoved, onError: showError });
    }
  }

  return { removeMeasurement, isRemoving: deletion.isPending };
}
