import { LineCapStyle, PageSizes, rgb, type PDFPage, type RGB } from 'pdf-lib';

import { LOGO } from '../constants/logo';
import { printColors, type PrintColor } from '../theme/print';
import type { Typeface } from './Typeface';

export const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
export const MARGIN = 48;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
export const CONTENT_RIGHT = PAGE_WIDTH - MARGIN;

const ALIGNMENT_OFFSETS = { left: 0, center: 0.5, right: 1 };

export type Typefaces = Record<'regular' | 'bold', Typeface>;

export interface TextStyle {
  size: number;
  weight?: keyof Typefaces;
  color?: PrintColor;
  /** Which point of the text lies at `x`. */
  align?: keyof typeof ALIGNMENT_OFFSETS;
}

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

function toRgb(color: PrintColor): RGB {
  const readChannel = (index: number) => parseInt(printColors[color].slice(index, index + 2), 16) / 255;
  return rgb(readChannel(1), readChannel(3), readChannel(5));
}

/** Draws on one A4 page, in points from its top left corner. PDF's own origin is the bottom left. */
export class PageCanvas {
  private readonly page: PDFPage;
  private readonly typefaces: Typefaces;

  constructor(page: PDFPage, typefaces: Typefaces) {
    this.page = page;
    this.typefaces = typefaces;
  }

  /** Draws one line, whose top is at `y`. */
  drawText(
    text: string,
    x: number,
    y: number,
    { size, weight = 'regular', color = 'text', align = 'left' }: TextStyle,
  ) {
    const typeface = this.typefaces[weight];
    const line = typeface.sanitizeText(text);
    if (!line) {
      return;
    }
    this.page.drawText(line, {
      x: x - ALIGNMENT_OFFSETS[align] * typeface.measureText(line, size),
      y: PAGE_HEIGHT - y - size,
      font: typeface.font,
      size,
      color: toRgb(color),
    });
  }

  drawBox({ x, y, width, height }: Box, color: PrintColor, cornerRadius: number): void {
    const radius = Math.min(cornerRadius, width / 2, height / 2);
    const arc = `A${radius} ${radius} 0 0 1`;
    const path = [
      `M${radius} 0H${width - radius}${arc} ${width} ${radius}`,
      `V${height - radius}${arc} ${width - radius} ${height}`,
      `H${radius}${arc} 0 ${height - radius}`,
      `V${radius}${arc} ${radius} 0Z`,
    ].join('');
    this.page.drawSvgPath(path, { x, y: PAGE_HEIGHT - y, color: toRgb(color) });
  }

  /** A hairline across the content's width. */
  drawRule(y: number): void {
    const start = { x: MARGIN, y: PAGE_HEIGHT - y };
    this.page.drawLine({ start, end: { ...start, x: CONTENT_RIGHT }, thickness: 0.6, color: toRgb('rule') });
  }

  drawLogo(x: number, y: number, size: number): void {
    const transform = { x, y: PAGE_HEIGHT - y, scale: size / LOGO.viewBoxSize };
    const strokePath = (path: string, color: PrintColor, borderWidth: number) =>
      this.page.drawSvgPath(path, {
        ...transform,
        borderColor: toRgb(color),
        borderWidth,
        borderLineCap: LineCapStyle.Round,
      });
    LOGO.arcs.forEach(({ path, color }) => strokePath(path, color, LOGO.arcWidth));
    this.page.drawSvgPath(LOGO.leafPath, { ...transform, color: toRgb('primary') });
    strokePath(LOGO.veinPath, 'surface', LOGO.veinWidth);
  }
}
