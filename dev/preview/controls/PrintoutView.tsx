import { useEffect, useRef, useState } from 'react';
import type { MonochromeBitmap } from '../../../src/printing/render/bitmap';
import type { Printout } from '../../printerSimulator/simulatedPrinter';

export function PrintoutView({ printout }: { printout: Printout }) {
  switch (printout.kind) {
    case 'bitmap':
      return <BitmapView bitmap={printout.bitmap} />;
    case 'pdf':
      return <PdfView data={printout.data} />;
    case 'text':
      return <pre>Stray text: {JSON.stringify(printout.text)}</pre>;
  }
}

function BitmapView({ bitmap }: { bitmap: MonochromeBitmap }) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const { widthDots, heightDots, bytesPerRow, data } = bitmap;

  useEffect(() => {
    const image = new ImageData(widthDots, heightDots);
    for (let y = 0; y < heightDots; y++) {
      for (let x = 0; x < widthDots; x++) {
        const isBlack = data[y * bytesPerRow + (x >> 3)] & (0x80 >> (x % 8));
        // The pixels are black and transparent, so only the alpha channel is set.
        image.data[(y * widthDots + x) * 4 + 3] = isBlack ? 255 : 0;
      }
    }
    canvasRef.current?.getContext('2d')?.putImageData(image, 0, 0);
  }, [widthDots, heightDots, bytesPerRow, data]);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label="Printed page"
      width={widthDots}
      height={heightDots}
    />
  );
}

function PdfView({ data }: { data: Uint8Array }) {
  const [url] = useState(() =>
    URL.createObjectURL(
      new Blob([new Uint8Array(data)], { type: 'application/pdf' }),
    ),
  );
  return (
    <object
      aria-label="Printed PDF"
      type="application/pdf"
      data={`${url}#toolbar=0&navpanes=0&view=Fit`}
    >
      <a href={url} download="printout.pdf">
        Download the printed PDF
      </a>
    </object>
  );
}
