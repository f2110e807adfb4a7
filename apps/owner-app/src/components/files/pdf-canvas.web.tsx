import type { PDFDocumentProxy } from 'pdfjs-dist';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';

// Twice what the screen shows leaves room to zoom in.
const SHARPNESS = 2;
const MAX_PIXELS = 1600;
const A4_RATIO = Math.SQRT2;

interface Props {
  pdf: PDFDocumentProxy;
  number: number;
  label: string;
  onDamaged: () => void;
}

async function drawPage(pdf: PDFDocumentProxy, number: number, canvas: HTMLCanvasElement): Promise<void> {
  const shownWidth = canvas.clientWidth;
  const page = await pdf.getPage(number);
  const pixels = Math.min(MAX_PIXELS, shownWidth * devicePixelRatio * SHARPNESS);
  const viewport = page.getViewport({ scale: pixels / page.getViewport({ scale: 1 }).width });
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({ canvas, viewport }).promise;
  canvas.setAttribute('aria-busy', 'false');
}

/** One page, drawn when it is first scrolled into view. */
export function PdfCanvas({ pdf, number, label, onDamaged }: Props): ReactElement {
  const ref = useRef<HTMLCanvasElement>(null);
  const reportDamage = useEffectEvent(onDamaged);

  useEffect(() => {
    const canvas = ref.current;
    if (!canvas) return;
    const watcher = new IntersectionObserver((entries) => {
      if (!entries.some((entry) => entry.isIntersecting)) return;
      watcher.disconnect();
      drawPage(pdf, number, canvas).catch(() => canvas.isConnected && reportDamage());
    });
    watcher.observe(canvas);
    return () => watcher.disconnect();
  }, [pdf, number]);

  return (
    <canvas
      ref={ref}
      role="img"
      aria-label={label}
      aria-busy
      width={100}
      height={Math.round(100 * A4_RATIO)}
      style={paper}
    />
  );
}

const paper = { width: '100%', flexShrink: 0, background: 'white' };
