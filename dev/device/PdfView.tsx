import { useEffect, useEffectEvent, useRef } from 'react';
import type { PdfViewProps } from '../../src/device/types';

// PDF.js is large, so it loads beside the app instead of before it. It must be ready before the network drops.
const rendererPromise = import('./renderPdfPages');

export function PdfView({ file, onError }: PdfViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const container = containerRef.current;
    rendererPromise
      .then(({ renderPdfPages }) => renderPdfPages(file.uri))
      .then((canvases) => container?.replaceChildren(...canvases))
      .catch(() => reportError());
  }, [file.uri]);

  return <div key={file.uri} className="pdf-view" ref={containerRef} />;
}
