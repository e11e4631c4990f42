import type { Meal, Program } from '../api/programs';
import { i18n } from '../i18n';
import { formatDate, shiftDateKey } from '../utils';
import { BrandedDocument, PAGE_CONTENT_HEIGHT } from './BrandedDocument';
import { CONTENT_RIGHT, CONTENT_WIDTH, MARGIN, type TextStyle } from './PageCanvas';

const TIME_X = MARGIN + 10;
const NAME_X = TIME_X + 42;
const ITEMS_X = NAME_X + 104;
const NAME_WIDTH = ITEMS_X - NAME_X - 10;
const ITEMS_WIDTH = CONTENT_RIGHT - ITEMS_X - 10;
const LINE_HEIGHT = 14;
const ROW_PADDING = 5;
const HEADING_HEIGHT = 24;
const DAY_GAP = 12;
/** A day up to this height moves to the next page whole. A taller one would leave too much of a page blank. */
const MAX_UNBROKEN_DAY_HEIGHT = PAGE_CONTENT_HEIGHT / 2;

const TIME_STYLE: TextStyle = { size: 10, weight: 'bold', color: 'primaryText' };
const NAME_STYLE: TextStyle = { size: 10, weight: 'bold' };
const ITEMS_STYLE: TextStyle = { size: 10 };
const TILE_VALUE_STYLE: TextStyle = { size: 11.5, weight: 'bold' };

export type PrintableProgram = Pick<
  Program,
  'title' | 'startDate' | 'endDate' | 'client' | 'dietitian' | 'clientLocale' | 'days'
>;

interface DayHeading {
  label: string;
  continuedLabel: string;
  dateText: string;
}

function layOutMeal(document: BrandedDocument, { name, time, items }: Meal) {
  const nameLines = document.wrapText(name, NAME_STYLE, NAME_WIDTH);
  const itemLines = document.wrapText(items.trim(), ITEMS_STYLE, ITEMS_WIDTH);
  const lineCount = Math.max(nameLines.length, itemLines.length);
  return { time, nameLines, itemLines, lineCount, height: lineCount * LINE_HEIGHT + 2 * ROW_PADDING };
}

function writeHeading(document: BrandedDocument, label: string, dateText: string): void {
  const { page, cursorY: y } = document;
  page.drawBox({ x: MARGIN, y, width: CONTENT_WIDTH, height: HEADING_HEIGHT }, 'primarySurface', 7);
  page.drawText(label, TIME_X, y + 5, { size: 11, weight: 'bold', color: 'primaryText' });
  page.drawText(dateText, CONTENT_RIGHT - 10, y + 5.5, { size: 10, align: 'right' });
  document.cursorY += HEADING_HEIGHT;
}

function writeDay(document: BrandedDocument, heading: DayHeading, meals: Meal[]): void {
  const rows = meals.map((meal) => layOutMeal(document, meal));
  const dayHeight = rows.reduce((height, row) => height + row.height, HEADING_HEIGHT);
  const continueDay = (height: number) => {
    const isNewPage = document.reserveHeight(height);
    if (isNewPage) {
      writeHeading(document, heading.continuedLabel, heading.dateText);
    }
    return isNewPage;
  };

  document.reserveHeight(Math.min(dayHeight, MAX_UNBROKEN_DAY_HEIGHT));
  writeHeading(document, heading.label, heading.dateText);
  rows.forEach((row, rowIndex) => {
    if (rowIndex > 0 && !continueDay(Math.min(row.height, MAX_UNBROKEN_DAY_HEIGHT))) {
      document.page.drawRule(document.cursorY);
    }
    document.page.drawText(row.time, TIME_X, document.cursorY + ROW_PADDING, TIME_STYLE);
    for (let lineIndex = 0; lineIndex < row.lineCount; lineIndex++) {
      continueDay(LINE_HEIGHT + ROW_PADDING);
      const y = document.cursorY + ROW_PADDING;
      document.page.drawText(row.nameLines[lineIndex] ?? '', NAME_X, y, NAME_STYLE);
      document.page.drawText(row.itemLines[lineIndex] ?? '', ITEMS_X, y, ITEMS_STYLE);
      document.cursorY += LINE_HEIGHT;
    }
    document.cursorY += 2 * ROW_PADDING;
  });
  document.cursorY += DAY_GAP;
}

/** The document is in the client's language, whoever exports it. Days without meals are left out. */
export async function buildProgramPdf(program: PrintableProgram): Promise<Uint8Array> {
  const { title, startDate, endDate, client, dietitian, clientLocale: language, days } = program;
  const t = i18n.getFixedT(language);
  const dietitianName = t('common.dietitianName', { name: dietitian.fullName });
  const document = await BrandedDocument.create({
    title,
    author: dietitianName,
    language,
    headerText: `${client.fullName} · ${title}`,
    footerText: t('common.medicalDisclaimer'),
  });

  const dateRange = [startDate, endDate].map((date) => formatDate(date, 'dayMonthYear', language)).join(' – ');
  document.writeTitle(title, `${t('pdf.program.subtitle')} · ${dateRange}`);
  document.writeTiles([
    { label: t('pdf.program.client'), value: client.fullName, valueStyle: TILE_VALUE_STYLE },
    { label: t('pdf.program.dietitian'), value: dietitianName, valueStyle: TILE_VALUE_STYLE },
    {
      label: t('pdf.program.duration'),
      value: t('common.time.days', { count: days.length }),
      valueStyle: TILE_VALUE_STYLE,
    },
  ]);

  for (const { dayIndex, meals } of days.filter((day) => day.meals.length > 0)) {
    const label = t('programs.dayNumber', { number: dayIndex + 1 });
    const dateText = formatDate(shiftDateKey(startDate, dayIndex), 'dayMonthWeekday', language);
    writeDay(document, { label, continuedLabel: t('pdf.program.continued', { day: label }), dateText }, meals);
  }
  return document.save();
}
