import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { downloadStoredPdf, useUploadPdf, type StoredPdfSubject } from '../api/storedPdfs';
import { useSnackbar } from '../components';
import { useDevice } from '../device/DeviceContext';
import type { LocalFile } from '../device/types';
import { useIsOffline } from '../offline/connectivity';
import { createPdfFileName } from './fileName';

interface PdfExport {
  title: string;
  buildBytes(): Promise<Uint8Array>;
  /** Also uploads the file, as the stored PDF of this program or month. */
  storeAs?: StoredPdfSubject;
}

/** Returns a function that writes a PDF to the phone and opens its preview. */
function useOpenPdf() {
  const navigation = useNavigation();
  const { files } = useDevice();
  return async (title: string, bytes: Uint8Array): Promise<LocalFile> => {
    const file = await files.saveFile({ name: createPdfFileName(title), type: 'application/pdf', bytes });
    // The user may have moved to another screen while the file was being built or downloaded.
    if (navigation.isFocused()) {
      navigation.navigate('PdfPreview', { file, title });
    }
    return file;
  };
}

/** The preview does not wait for the upload, so an export also works offline. */
export function usePdfExport() {
  const { t } = useTranslation();
  const { showMessage, showError } = useSnackbar();
  const isOffline = useIsOffline();
  const openPdf = useOpenPdf();
  const uploadMutation = useUploadPdf();

  const exportMutation = useMutation({
    async mutationFn({ title, buildBytes }: PdfExport) {
      // Building blocks the JavaScript thread, so the button's spinner must be drawn first.
      await new Promise((resolve) => requestAnimationFrame(resolve));
      return openPdf(title, await buildBytes());
    },
    onSuccess(file, { storeAs }) {
      if (storeAs && isOffline) {
        showMessage(t('pdf.notStoredOffline'));
      } else if (storeAs) {
        uploadMutation.mutateAsync({ subject: storeAs, file }).catch(() => showError(t('pdf.notStored')));
      }
    },
    onError: () => showError(t('pdf.exportFailed')),
  });

  return { exportPdf: exportMutation.mutate, isExporting: exportMutation.isPending };
}

export function useOpenStoredPdf() {
  const { showError } = useSnackbar();
  const openPdf = useOpenPdf();
  const mutation = useMutation({
    mutationFn: async ({ title, subject }: { title: string; subject: StoredPdfSubject }) =>
      openPdf(title, await downloadStoredPdf(subject)),
    onError: (error) => showError(error),
  });
  return { openStoredPdf: mutation.mutate, isOpening: mutation.isPending };
}
