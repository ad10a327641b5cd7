import type { CommandLanguage, Printer } from '../../models/printer';
import { escP } from '../languages/escP';
import { escPosColumn } from '../languages/escPosColumn';
import { escPosRaster } from '../languages/escPosRaster';
import { ezpl } from '../languages/ezpl';
import { encodePdfJob, PDF_DRAIN_BYTES_PER_SECOND } from '../languages/pdf';
import type { RasterLanguage } from '../languages/rasterLanguage';
import { starGraphic } from '../languages/starGraphic';
import { starPrnt } from '../languages/starPrnt';
import { sendLpd } from '../transports/lpd';
import { sendRaw, type RawJob } from '../transports/raw';
import type { PrintOutcome } from '../transports/transfer';
import { getTransferOptions, type JobContext, type PrintJob } from './printJob';
import { getPdfKinds, renderPdfJob, renderRasterJob } from './renderJob';
import { runIppJob } from './runIppJob';
import { runWithFallback } from './runWithFallback';

const RASTER_LANGUAGES: Record<
  Exclude<CommandLanguage, 'pdf'>,
  RasterLanguage
> = {
  escPosRaster,
  escPosColumn,
  starPrnt,
  starGraphic,
  ezpl,
  escP,
};

/** Renders `job` and sends it to `job.printer.ip`. Nothing is resent once the printer has taken it. */
export async function runPrintJob(
  job: PrintJob,
  context: JobContext,
): Promise<PrintOutcome> {
  const { printer } = job;
  if (printer.transport === 'ipp') {
    return runIppJob(job, context);
  }
  if (printer.commandLanguage === 'pdf') {
    return runPdfJob(job, context);
  }
  const language = RASTER_LANGUAGES[printer.commandLanguage];
  const chunks = await renderRasterJob(job, language, context);
  return sendStream(printer, { ...language, chunks }, context);
}

/** PDF has no copy command, so each copy is its own job. */
async function runPdfJob(
  job: PrintJob,
  context: JobContext,
): Promise<PrintOutcome> {
  const pdf = await runWithFallback(
    getPdfKinds(job).map(kind => () => renderPdfJob(job, kind, context)),
  );
  const chunks = encodePdfJob(pdf, job.template.commands);
  for (let copyIndex = 0; copyIndex < job.copyCount; copyIndex++) {
    await sendStream(
      job.printer,
      { chunks, drainBytesPerSecond: PDF_DRAIN_BYTES_PER_SECOND },
      context,
    );
  }
  return 'sent';
}

function sendStream(
  printer: Printer,
  rawJob: RawJob,
  context: JobContext,
): Promise<PrintOutcome> {
  const options = getTransferOptions(printer, context);
  return printer.transport === 'lpd'
    ? sendLpd({ chunks: rawJob.chunks, queue: printer.lpdQueue }, options)
    : sendRaw(rawJob, options);
}
