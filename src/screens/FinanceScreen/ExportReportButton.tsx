import { useTranslation } from 'react-i18next';

import { useReport } from '../../api/reports';
import { useCurrentUser } from '../../auth';
import { IconButton } from '../../components';
import { buildReportPdf, usePdfExport } from '../../pdf';
import { formatDate } from '../../utils';

export function ExportReportButton({ month }: { month: string }) {
  const { t } = useTranslation();
  const { fullName } = useCurrentUser();
  const { data: report } = useReport(month);
  const { exportPdf, isExporting } = usePdfExport();
  const title = t('finance.report.title', { month: formatDate(month, 'monthYear') });

  return (
    <IconButton
      icon="file-pdf-box"
      label={t('finance.report.exportPdf')}
      isDisabled={!report}
      isLoading={isExporting}
      onPress={() =>
        report && exportPdf({ title, buildBytes: () => buildReportPdf(report, fullName), storeAs: { month } })
      }
    />
  );
}
