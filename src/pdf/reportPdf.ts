import type { Report } from '../api/reports';
import { getServerNow } from '../api/serverClock';
import { getLanguage, i18n } from '../i18n';
import { statusTones } from '../theme';
import { formatDate, formatDietitianName, formatMoney, formatNumber } from '../utils';
import { formatNoShowRate, formatReportTitle, getLargestTotal, listStatusRows } from '../utils/report';
import { BrandedDocument } from './BrandedDocument';
import { CONTENT_RIGHT, CONTENT_WIDTH, MARGIN, type TextStyle } from './PageCanvas';

const SECTION_STYLE: TextStyle = { size: 13, weight: 'bold' };
const CHART = { height: 120, barWidth: 18, barGap: 6, minBarHeight: 3 };
const ROW_HEIGHT = 20;
const AMOUNT_COLUMN_WIDTH = 115;
const STATUS_BAR = { x: MARGIN + 130, width: CONTENT_WIDTH - 180, height: 8 };
const SERIES = [
  { key: 'income', color: 'primary' },
  { key: 'expense', color: 'expense' },
] as const;

function writeChart(document: BrandedDocument, { months, month: reportMonth }: Report): void {
  const { page, cursorY: legendY } = document;
  SERIES.forEach(({ key, color }, index) => {
    const x = CONTENT_RIGHT - 120 + index * 64;
    page.drawBox({ x, y: legendY + 6, width: 8, height: 8 }, color, 4);
    page.drawText(i18n.t(`finance.${key}`), x + 13, legendY + 4, { size: 9, color: 'textSecondary' });
  });
  document.writeParagraph(i18n.t('finance.report.lastSixMonths'), SECTION_STYLE, 10);

  const top = document.cursorY;
  const largestTotal = getLargestTotal(months);
  months.forEach((totals, monthIndex) => {
    const centerX = MARGIN + ((monthIndex + 0.5) * CONTENT_WIDTH) / months.length;
    SERIES.forEach(({ key, color }, seriesIndex) => {
      const x = centerX + CHART.barGap / 2 + (seriesIndex - 1) * (CHART.barWidth + CHART.barGap);
      const height = Math.max((totals[key] / largestTotal) * CHART.height, CHART.minBarHeight);
      page.drawBox({ x, y: top, width: CHART.barWidth, height: CHART.height }, 'surface', 6);
      if (totals[key] > 0) {
        page.drawBox({ x, y: top + CHART.height - height, width: CHART.barWidth, height }, color, 6);
      }
    });
    const weight = totals.month === reportMonth ? 'bold' : 'regular';
    const labelY = top + CHART.height + 5;
    page.drawText(formatDate(totals.month, 'monthShort'), centerX, labelY, { size: 9.5, weight, align: 'center' });
  });
  document.cursorY += CHART.height + 32;
}

function writeTableRow(document: BrandedDocument, [label, ...amounts]: string[], style: TextStyle): void {
  const y = document.cursorY + 3;
  document.page.drawText(label, MARGIN, y, style);
  amounts.forEach((amount, index) => {
    const x = CONTENT_RIGHT - (amounts.length - 1 - index) * AMOUNT_COLUMN_WIDTH;
    document.page.drawText(amount, x, y, { ...style, align: 'right' });
  });
  document.cursorY += ROW_HEIGHT;
  document.page.drawRule(document.cursorY);
}

function writeMonthTable(document: BrandedDocument, { months, month: reportMonth }: Report): void {
  const { t } = i18n;
  const headings = [t('finance.report.month'), t('finance.income'), t('finance.expense'), t('finance.net')];
  writeTableRow(document, headings, { size: 9, color: 'textSecondary' });
  months.forEach(({ month, income, expense, net }) => {
    const cells = [formatDate(month, 'monthYear'), ...[income, expense, net].map(formatMoney)];
    writeTableRow(document, cells, { size: 10, weight: month === reportMonth ? 'bold' : 'regular' });
  });
  document.cursorY += 20;
}

function writeStatusCounts(document: BrandedDocument, report: Report): void {
  const rows = listStatusRows(report);
  const totalCount = rows.reduce((sum, row) => sum + row.count, 0);
  const rateText = `${i18n.t('finance.report.noShowRate')}: ${formatNoShowRate(report)}`;
  document.page.drawText(rateText, CONTENT_RIGHT, document.cursorY + 3, { size: 10, weight: 'bold', align: 'right' });
  document.writeParagraph(i18n.t('finance.report.appointments'), SECTION_STYLE, 8);
  if (rows.length === 0) {
    document.writeParagraph(i18n.t('finance.report.noAppointments'), { size: 10, color: 'textSecondary' });
  }
  for (const { status, label, count } of rows) {
    document.reserveHeight(ROW_HEIGHT);
    const { page, cursorY: y } = document;
    const track = { ...STATUS_BAR, y: y + 3 };
    const width = Math.max((count / totalCount) * track.width, track.height);
    page.drawText(label, MARGIN, y, { size: 10 });
    page.drawBox(track, 'surface', 4);
    page.drawBox({ ...track, width }, statusTones[status], 4);
    page.drawText(formatNumber(count), CONTENT_RIGHT, y, { size: 10, weight: 'bold', align: 'right' });
    document.cursorY += ROW_HEIGHT;
  }
}

/** One page, in the app's current language: its reader is the dietitian who exports it. */
export async function buildReportPdf(report: Report, fullName: string): Promise<Uint8Array> {
  const { t } = i18n;
  const title = formatReportTitle(report.month);
  const dietitianName = formatDietitianName({ fullName });
  const document = await BrandedDocument.create({
    title,
    author: dietitianName,
    language: getLanguage(),
    headerText: t('pdf.report.subtitle'),
    footerText: t('pdf.report.createdOn', { date: formatDate(getServerNow(), 'dayMonthYear') }),
  });

  const valueStyle: TextStyle = { size: 16, weight: 'bold' };
  document.writeTitle(title, dietitianName);
  document.writeTiles([
    { label: t('finance.income'), value: formatMoney(report.income), valueStyle },
    { label: t('finance.expense'), value: formatMoney(report.expense), valueStyle },
    {
      label: t('finance.net'),
      value: formatMoney(report.net),
      valueStyle: { ...valueStyle, color: report.net < 0 ? 'dangerText' : 'primaryText' },
    },
  ]);
  writeChart(document, report);
  writeMonthTable(document, report);
  writeStatusCounts(document, report);
  return document.save();
}
