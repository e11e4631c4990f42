import { useCallback } from 'react';

import { useInvalidateQueries } from '../../api';
import { useReport } from '../../api/reports';
import { Card, QueryView, Skeleton } from '../../components';
import { useRefetchOnFocus } from '../../hooks';
import { layout } from '../../theme';
import { shiftMonthKey } from '../../utils';
import { MonthChart } from './MonthChart';
import { StatusBreakdown } from './StatusBreakdown';
import { StoredReportButton } from './StoredReportButton';
import { TotalsSummary } from './TotalsSummary';

const CHART_MONTH_COUNT = 6;

interface ReportViewProps {
  month: string;
  currentMonth: string;
  onSelectMonth(month: string): void;
}

/** The chart moves six months at a time, so that its bars stay where they are when one is tapped. */
function findChartEndMonth(month: string, endMonth: string): string {
  const previousEndMonth = shiftMonthKey(endMonth, -CHART_MONTH_COUNT);
  return month > previousEndMonth ? endMonth : findChartEndMonth(month, previousEndMonth);
}

export function ReportView({ month, currentMonth, onSelectMonth }: ReportViewProps) {
  const chartQuery = useReport(findChartEndMonth(month, currentMonth));
  const reportQuery = useReport(month);
  const statusSkeleton = <Skeleton height={150} />;
  const invalidate = useInvalidateQueries();
  useRefetchOnFocus(useCallback(() => invalidate('reports'), [invalidate]));

  return (
    <QueryView
      query={chartQuery}
      skeleton={
        <>
          <Skeleton height={280} />
          {statusSkeleton}
        </>
      }
    >
      {(chartReport) => (
        <>
          <Card style={layout.stack}>
            <TotalsSummary totals={chartReport.months.find((totals) => totals.month === month) ?? chartReport} />
            <MonthChart months={chartReport.months} selectedMonth={month} onSelectMonth={onSelectMonth} />
          </Card>
          <QueryView query={reportQuery} skeleton={statusSkeleton}>
            {(report) => (
              <>
                <StatusBreakdown report={report} />
                {report.hasStoredPdf && <StoredReportButton month={month} />}
              </>
            )}
          </QueryView>
        </>
      )}
    </QueryView>
  );
}
