import type { MonthTotals } from '../api/ledger';
import type { Report } from '../api/reports';
import { i18n } from '../i18n';
import { formatDate } from './formatDate';
import { formatPercent } from './numbers';

type Status = Report['statusCounts'][number]['status'];

/** The value of a chart's full bar height. Never 0, so that it can divide. */
export function getLargestTotal(months: MonthTotals[]): number {
  return Math.max(1, ...months.flatMap(({ income, expense }) => [income, expense]));
}

export function formatReportTitle(month: string): string {
  return i18n.t('finance.report.title', { month: formatDate(month, 'monthYear') });
}

export function formatNoShowRate({ noShowRate }: Report): string {
  return noShowRate === null ? '–' : formatPercent(noShowRate);
}

/** Unlike a status chip, a report tells the two kinds of cancellation apart. */
function getStatusLabel(status: Status): string {
  switch (status) {
    case 'cancelled_by_client':
      return i18n.t('finance.report.cancelledByClient');
    case 'cancelled_by_dietitian':
      return i18n.t('finance.report.cancelledByDietitian');
    default:
      return i18n.t(`common.status.${status}`);
  }
}

/** The statuses that occur in the month, most frequent first. */
export function listStatusRows({ statusCounts }: Report) {
  return statusCounts
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count)
    .map((row) => ({ ...row, label: getStatusLabel(row.status) }));
}
