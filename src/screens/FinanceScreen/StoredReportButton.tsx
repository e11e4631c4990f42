import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { useOpenStoredPdf } from '../../pdf';
import { formatReportTitle } from '../../utils/report';

export function StoredReportButton({ month }: { month: string }) {
  const { t } = useTranslation();
  const { openStoredPdf, isOpening } = useOpenStoredPdf();
  const title = formatReportTitle(month);

  return (
    <Button
      label={t('pdf.openStored')}
      icon="file-document-outline"
      variant="text"
      isLoading={isOpening}
      requiresNetwork
      onPress={() => openStoredPdf({ title, subject: { month } })}
    />
  );
}
