// The PDF writers are required on first use, to keep pdf-lib out of startup.
import type { DocumentLayout } from '../layout/page';
import type { CapturePage } from './capturePage';

/** Rejects when the document has a character that the bundled fonts lack. */
export function renderVectorPdf(
  layout: DocumentLayout,
  title: string,
): Promise<Uint8Array> {
  const writer: typeof import('./vectorPdf') = require('./vectorPdf');
  return writer.writeVectorPdf(layout, title);
}

export function renderImagePdf(
  layout: DocumentLayout,
  title: string,
  capturePage: CapturePage,
): Promise<Uint8Array> {
  const writer: typeof import('./imagePdf') = require('./imagePdf');
  return writer.writeImagePdf(layout, title, capturePage);
}

/** Renders a vector PDF, or an image PDF when that fails. */
export async function renderPdf(
  layout: DocumentLayout,
  title: string,
  capturePage: CapturePage,
): Promise<Uint8Array> {
  try {
    return await renderVectorPdf(layout, title);
  } catch {
    return renderImagePdf(layout, title, capturePage);
  }
}
