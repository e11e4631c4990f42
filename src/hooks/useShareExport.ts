import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getServerNow } from '../api';
import { downloadExport } from '../api/account';
import { useSnackbar } from '../components';
import { useDevice } from '../device/DeviceContext';
import { toDateKey } from '../utils';

/** Downloads the user's data and opens the share sheet with it. */
export function useShareExport() {
  const { t } = useTranslation();
  const { files } = useDevice();
  const { showError } = useSnackbar();
  const mutation = useMutation({
    async mutationFn() {
      const name = t('account.export.fileName', { date: toDateKey(getServerNow()) });
      await files.shareFile(await files.saveFile({ name, type: 'application/json', bytes: await downloadExport() }));
    },
    onError: (error) => showError(error),
  });
  return { shareExport: () => mutation.mutate(), isExporting: mutation.isPending };
}
