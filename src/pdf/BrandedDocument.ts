import fontkit from '@pdf-lib/fontkit';
import { PageSizes, PDFDocument } from 'pdf-lib';

import { i18n, type Language } from '../i18n';
import fonts from './fonts/notoSans.json';
import {
  CONTENT_RIGHT,
  CONTENT_WIDTH,
  MARGIN,
  PAGE_HEIGHT,
  PageCanvas,
  type TextStyle,
  type Typefaces,
} from './PageCanvas';
import { Typeface } from './Typeface';

const CONTENT_TOP = 88;
const CONTENT_BOTTOM = PAGE_HEIGHT - 68;
const LINE_HEIGHT_RATIO = 1.4;
const MARGIN_TEXT: TextStyle = { size: 8.5, color: 'textSecondary' };
const TILE = { gap: 10, padding: 12 };

export const PAGE_CONTENT_HEIGHT = CONTENT_BOTTOM - CONTENT_TOP;

interface DocumentOptions {
  title: string;
  author: string;
  language: Language;
  /** Printed beside the logo on every page. */
  headerText: string;
  /** Printed beside the page number on every page. */
  footerText: string;
}

interface Tile {
  label: string;
  value: string;
  valueStyle: TextStyle;
}

/** An A4 document that is written from top to bottom, with the logo, a footer and a number on each page. */
export class BrandedDocument {
  page: PageCanvas;
  /** The distance from the top of `page` to where the next content starts. */
  cursorY = CONTENT_TOP;

  private readonly pages: PageCanvas[] = [];
  private readonly pdf: PDFDocument;
  private readonly typefaces: Typefaces;
  private readonly options: DocumentOptions;

  static async create(options: DocumentOptions): Promise<BrandedDocument> {
    const pdf = await PDFDocument.create();
    pdf.registerFontkit(fontkit);
    pdf.setTitle(options.title, { showInWindowTitleBar: true });
    pdf.setAuthor(options.author);
    pdf.setCreator(i18n.t('common.appName'));
    pdf.setLanguage(options.language);
    // pdf-lib's `subset` option drops glyphs, so the fonts are reduced beforehand and embedded whole.
    const regular = new Typeface(await pdf.embedFont(fonts.regular));
    const bold = new Typeface(await pdf.embedFont(fonts.bold));
    return new BrandedDocument(pdf, { regular, bold }, options);
  }

  private constructor(pdf: PDFDocument, typefaces: Typefaces, options: DocumentOptions) {
    this.pdf = pdf;
    this.typefaces = typefaces;
    this.options = options;
    this.page = this.createPage();
  }

  /** Starts a new page unless `height` fits under the cursor. Returns true when it did. */
  reserveHeight(height: number): boolean {
    if (this.cursorY + height <= CONTENT_BOTTOM) {
      return false;
    }
    this.page = this.createPage();
    this.cursorY = CONTENT_TOP;
    return true;
  }

  wrapText(text: string, { size, weight = 'regular' }: TextStyle, maxWidth: number): string[] {
    return this.typefaces[weight].wrapText(text, size, maxWidth);
  }

  writeParagraph(text: string, style: TextStyle, marginBottom = 0): void {
    const lineHeight = style.size * LINE_HEIGHT_RATIO;
    for (const line of this.wrapText(text, style, CONTENT_WIDTH)) {
      this.reserveHeight(lineHeight);
      this.page.drawText(line, MARGIN, this.cursorY, style);
      this.cursorY += lineHeight;
    }
    this.cursorY += marginBottom;
  }

  writeTitle(title: string, subtitle: string): void {
    this.writeParagraph(title, { size: 24, weight: 'bold' });
    this.writeParagraph(subtitle, { size: 11, color: 'textSecondary' }, 14);
  }

  /** A row of equal boxes, each with a label over a value that wraps. */
  writeTiles(tiles: Tile[]): void {
    const width = (CONTENT_WIDTH - TILE.gap * (tiles.length - 1)) / tiles.length;
    const wrappedTiles = tiles.map((tile) => ({
      ...tile,
      lines: this.wrapText(tile.value, tile.valueStyle, width - 2 * TILE.padding),
      lineHeight: tile.valueStyle.size * LINE_HEIGHT_RATIO,
    }));
    const height = 36 + Math.max(...wrappedTiles.map(({ lines, lineHeight }) => lines.length * lineHeight));
    this.reserveHeight(height);
    wrappedTiles.forEach(({ label, lines, lineHeight, valueStyle }, tileIndex) => {
      const x = MARGIN + tileIndex * (width + TILE.gap);
      this.page.drawBox({ x, y: this.cursorY, width, height }, 'surface', 10);
      this.page.drawText(label, x + TILE.padding, this.cursorY + 10, { size: 9, color: 'textSecondary' });
      lines.forEach((line, lineIndex) =>
        this.page.drawText(line, x + TILE.padding, this.cursorY + 25 + lineIndex * lineHeight, valueStyle),
      );
    });
    this.cursorY += height + 20;
  }

  save(): Promise<Uint8Array> {
    this.pages.forEach((page, index) => {
      const y = CONTENT_BOTTOM + 24;
      page.drawRule(y - 8);
      page.drawText(this.options.footerText, MARGIN, y, MARGIN_TEXT);
      page.drawText(`${index + 1} / ${this.pages.length}`, CONTENT_RIGHT, y, { ...MARGIN_TEXT, align: 'right' });
    });
    return this.pdf.save();
  }

  private createPage(): PageCanvas {
    const page = new PageCanvas(this.pdf.addPage(PageSizes.A4), this.typefaces);
    const [firstLine, ...otherLines] = this.wrapText(this.options.headerText, MARGIN_TEXT, CONTENT_WIDTH - 110);
    page.drawLogo(MARGIN - 7, 27, 40);
    page.drawText(i18n.t('common.appName'), MARGIN + 33, 37, { size: 15, weight: 'bold' });
    page.drawText(firstLine + (otherLines.length > 0 ? '…' : ''), CONTENT_RIGHT, 42, {
      ...MARGIN_TEXT,
      align: 'right',
    });
    page.drawRule(CONTENT_TOP - 18);
    this.pages.push(page);
    return page;
  }
}
