// Reads a PDF from stdin and prints its pages as JSON. PDF.js is an ES module that Jest cannot load.
import { buffer } from 'node:stream/consumers';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

const SCALE = 2;

const document = await getDocument({ data: new Uint8Array(await buffer(process.stdin)), verbosity: 0 }).promise;

async function rasterizePage(page) {
  const viewport = page.getViewport({ scale: SCALE });
  const { canvas, context } = document.canvasFactory.create(viewport.width, viewport.height);
  await page.render({ canvas, viewport }).promise;
  return context;
}

function countDarkPixels(context, { x, y, width, size }) {
  const top = context.canvas.height - (y + size) * SCALE;
  const { data } = context.getImageData(x * SCALE, top, width * SCALE, size * SCALE);
  return data.filter((value, index) => index % 4 === 0 && value < 128).length;
}

const pages = [];
for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
  const page = await document.getPage(pageNumber);
  const context = process.argv.includes('--rasterize') ? await rasterizePage(page) : undefined;
  const { items } = await page.getTextContent();
  pages.push(
    items
      .filter(({ str }) => str.trim())
      .map(({ str, transform, width, height }) => {
        const box = { x: transform[4], y: transform[5], width, size: height };
        return { text: str, ...box, darkPixelCount: context && countDarkPixels(context, box) };
      }),
  );
}
process.stdout.write(JSON.stringify(pages));
