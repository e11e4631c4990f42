import { execFileSync } from 'node:child_process';
import path from 'node:path';

interface TextRun {
  text: string;
  x: number;
  y: number;
  width: number;
  darkPixelCount?: number;
}

/** The text runs of each page, as PDF.js reads them. */
export function readPdf(bytes: Uint8Array, { rasterize = false } = {}): TextRun[][] {
  const scriptArguments = [path.join(__dirname, 'inspectPdf.mjs'), ...(rasterize ? ['--rasterize'] : [])];
  return JSON.parse(execFileSync(process.execPath, scriptArguments, { input: bytes, encoding: 'utf8' }));
}

export function readPageTexts(bytes: Uint8Array): string[][] {
  return readPdf(bytes).map((runs) => runs.map(({ text }) => text));
}
