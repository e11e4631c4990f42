import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, useSnackbar } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import type { ScreenProps } from '../../navigation';

export function PdfPreviewScreen({ route }: ScreenProps<'PdfPreview'>) {
  const { file, title } = route.params;
  const { t } = useTranslation();
  const { files, PdfView } = useDevice();
  const { showError } = useSnackbar();
  const [hasViewFailed, setHasViewFailed] = useState(false);
  const shareMutation = useMutation({
    mutationFn: () => files.shareFile(file),
    onError: () => showError(t('pdf.shareFailed')),
  });

  return (
    <Screen
      title={title}
      isScrollable={hasViewFailed}
      footer={<Button label={t('pdf.share')} icon="share-variant" onPress={shareMutation.mutate} />}
    >
      {hasViewFailed ? (
        <EmptyState
          icon="file-alert-outline"
          tone="danger"
          title={t('pdf.viewFailed.title')}
          message={t('pdf.viewFailed.message')}
          action={{
            label: t('common.retry'),
            icon: 'refresh',
            variant: 'secondary',
            onPress: () => setHasViewFailed(false),
          }}
        />
      ) : (
        <PdfView file={file} onError={() => setHasViewFailed(true)} />
      )}
    </Screen>
  );
}
