import { useTranslation } from 'react-i18next';

import { useReport } from '../../api/reports';
import { useCurrentUser } from '../../auth';
import { IconButton } from '../../components';
import { buildReportPdf, usePdfExport } from '../../pdf';
import { formatReportTitle } from '../../utils/report';

export function ExportReportButton({ month }: { month: string }) {
  const { t } = useTranslation();
  const { fullName } = useCurrentUser();
  const { data: report, isFetching } = useReport(month);
  const { exportPdf, isExporting } = usePdfExport();
  const title = formatReportTitle(month);

  return (
    <IconButton
      icon="file-pdf-box"
      label={t('pdf.export')}
      // Cached totals that are being refetched may be outdated.
      isDisabled={!report || isFetching}
      isLoading={isExporting}
      onPress={() =>
        report && exportPdf({ title, buildBytes: () => buildReportPdf(report, fullName), storeAs: { month } })
      }
    />
  );
}
