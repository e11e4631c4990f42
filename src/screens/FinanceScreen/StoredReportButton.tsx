import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { useOpenStoredPdf } from '../../pdf';
import { formatDate } from '../../utils';

export function StoredReportButton({ month }: { month: string }) {
  const { t } = useTranslation();
  const { openStoredPdf, isOpening } = useOpenStoredPdf();
  const title = t('finance.report.title', { month: formatDate(month, 'monthYear') });

  return (
    <Button
      label={t('finance.report.openStoredPdf')}
      icon="file-document-outline"
      variant="text"
      isLoading={isOpening}
      requiresNetwork
      onPress={() => openStoredPdf({ title, subject: { month } })}
    />
  );
}
