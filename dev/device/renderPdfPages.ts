import * as pdfjs from 'pdfjs-dist/legacy/build/pdf.mjs';
// Importing the worker module makes PDF.js run it in this thread, so rendering needs no further request.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

const RENDER_SCALE = 1.5;

export async function renderPdfPages(uri: string): Promise<HTMLCanvasElement[]> {
  const response = await fetch(uri);
  const pdf = await pdfjs.getDocument({ data: await response.arrayBuffer(), verbosity: pdfjs.VerbosityLevel.ERRORS })
    .promise;
  const canvases: HTMLCanvasElement[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
      role: 'img',
      ariaLabel: `PDF page ${pageNumber}`,
    });
    await page.render({ canvas, viewport }).promise;
    canvases.push(canvas);
  }
  await pdf.destroy();
  return canvases;
}
