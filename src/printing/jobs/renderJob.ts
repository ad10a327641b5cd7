import type { RasterLanguage } from '../languages/rasterLanguage';
import { layoutDocument } from '../layout/layoutDocument';
import type { DocumentLayout } from '../layout/page';
import { PrintError, rejectOnAbort, throwIfCancelled } from '../printError';
import { getPrintableWidthDots } from '../printHead';
import { renderBitmap } from '../render/renderBitmap';
import { renderImagePdf, renderVectorPdf } from '../render/renderPdf';
import { sleep } from '../sleep';
import type { JobContext, PrintJob } from './printJob';

export type PdfKind = 'vector' | 'image';

/** The kinds of PDF to try, in order. */
export function getPdfKinds({ printer }: PrintJob): PdfKind[] {
  return printer.printsAsImage ? ['image'] : ['vector', 'image'];
}

/** Encodes all copies of `job` in `language`. Only one page's bitmap is in memory at a time. */
export function renderRasterJob(
  job: PrintJob,
  language: RasterLanguage,
  context: JobContext,
): Promise<Uint8Array[]> {
  const { printer, template, copyCount } = job;
  const { commands, paperWidthMm, paperHeightMm, bwThreshold } = template;
  const setup = {
    paperWidthMm: Math.min(paperWidthMm, printer.printableWidthMm),
    paperHeightMm,
    dpi: printer.dpi,
    copyCount,
  };
  const bitmapOptions = {
    dpi: printer.dpi,
    bwThreshold,
    printableWidthDots: getPrintableWidthDots(printer),
    capturePage: context.capturePage,
  };

  return renderLayout(job, context, async layout => {
    const pageChunks: Uint8Array[] = [];
    for (let pageIndex = 0; pageIndex < layout.pageCount; pageIndex++) {
      // Lets the screen redraw and handle Cancel between pages.
      await sleep(0);
      const bitmap = await renderBitmap(
        layout.getPage(pageIndex),
        bitmapOptions,
      );
      pageChunks.push(
        commands.beforePage,
        language.encodePage(bitmap, setup),
        commands.afterPage,
      );
    }
    const copies = Array.from(
      { length: language.hasCopyCommand ? 1 : copyCount },
      () => pageChunks,
    );
    return [
      language.encodeJobStart(setup),
      commands.beforeJob,
      ...copies.flat(),
      commands.afterJob,
    ];
  });
}

export function renderPdfJob(
  job: PrintJob,
  kind: PdfKind,
  context: JobContext,
): Promise<Uint8Array> {
  const { title } = job.document;
  return renderLayout(job, context, layout =>
    kind === 'vector'
      ? renderVectorPdf(layout, title)
      : renderImagePdf(layout, title, context.capturePage),
  );
}

/**
 * Lays the document out with the printer's offsets. Each page that `render` requests reports
 * progress and checks for cancellation. Any other failure has the reason `renderFailed`.
 */
async function renderLayout<Output>(
  { printer, template, document }: PrintJob,
  { fontLibrary, signal, onProgress }: JobContext,
  render: (layout: DocumentLayout) => Promise<Output>,
): Promise<Output> {
  const { dpi, offsetXmm, offsetYmm } = printer;
  try {
    const { pageCount, getPage } = await layoutDocument(template, document, {
      fontLibrary,
      dpi,
      offsetXmm,
      offsetYmm,
    });
    const output = render({
      pageCount,
      getPage(index) {
        throwIfCancelled(signal);
        onProgress({ stage: 'rendering', fraction: index / pageCount });
        return getPage(index);
      },
    });
    return await rejectOnAbort(output, signal);
  } catch (error) {
    throw error instanceof PrintError
      ? error
      : new PrintError(
          'renderFailed',
          `Rendering template.id=${template.id} failed: ${error}`,
        );
  }
}
