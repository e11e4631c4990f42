import type { PDFFont } from 'pdf-lib';

const REPLACEMENT_CHARACTER = '\uFFFD';
/** Zero-width and direction marks, variation selectors and soft hyphens. */
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060\u00AD]|[\uFE00-\uFE0F]/g;
const DIACRITICS = /[\u0300-\u036F]/g;
const SYMBOL_SUBSTITUTES: Record<string, string> = { '→': '->', '←': '<-', '≈': '~', '≤': '<=', '≥': '>=' };

/** Measures and wraps text in one embedded font. */
export class Typeface {
  readonly font: PDFFont;
  /** At a font size of 1. The font has no kerning or ligatures, so widths add up. */
  private readonly characterWidths = new Map<string, number>();

  constructor(font: PDFFont) {
    this.font = font;
    for (const codePoint of font.getCharacterSet()) {
      const character = String.fromCodePoint(codePoint);
      this.characterWidths.set(character, font.widthOfTextAtSize(character, 1));
    }
  }

  /** Returns `text` as one line of characters that the font has. */
  sanitizeText(text: string): string {
    const line = text.normalize('NFC').replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim();
    return [...line].map((character) => this.substituteCharacter(character)).join('');
  }

  /** `text` must be sanitized. */
  measureText(text: string, size: number): number {
    return [...text].reduce((width, character) => width + (this.characterWidths.get(character) ?? 0), 0) * size;
  }

  /** Keeps the line breaks of `text`, and splits a word that is wider than `maxWidth`. */
  wrapText(text: string, size: number, maxWidth: number): string[] {
    return text.split(/\r\n?|\n/).flatMap((paragraph) => {
      const lines: string[] = [];
      let remainder = this.sanitizeText(paragraph);
      do {
        const lineLength = this.findLineLength(remainder, size, maxWidth);
        lines.push(remainder.slice(0, lineLength));
        remainder = remainder.slice(lineLength).trimStart();
      } while (remainder);
      return lines;
    });
  }

  private findLineLength(text: string, size: number, maxWidth: number): number {
    let width = 0;
    for (let index = 0; index < text.length; index++) {
      width += (this.characterWidths.get(text.charAt(index)) ?? 0) * size;
      if (width > maxWidth) {
        const spaceIndex = text.lastIndexOf(' ', index);
        return spaceIndex > 0 ? spaceIndex : Math.max(index, 1);
      }
    }
    return text.length;
  }

  private substituteCharacter(character: string): string {
    if (this.characterWidths.has(character)) {
      return character;
    }
    const baseLetter = character.normalize('NFD').replace(DIACRITICS, '');
    return this.characterWidths.has(baseLetter) ? baseLetter : (SYMBOL_SUBSTITUTES[character] ?? REPLACEMENT_CHARACTER);
  }
}
