import { pwgRaster } from '../languages/pwgRaster';
import { throwIfFault } from '../printError';
import {
  getIppCapabilities,
  submitIppJob,
  waitForIppJob,
  type IppCapabilities,
  type IppJob,
} from '../transports/ipp';
import type { PrintOutcome } from '../transports/transfer';
import { getTransferOptions, type JobContext, type PrintJob } from './printJob';
import {
  getPdfKinds,
  renderPdfJob,
  renderRasterJob,
  type PdfKind,
} from './renderJob';
import { runWithFallback } from './runWithFallback';

const PDF_FORMAT = 'application/pdf';
const PWG_RASTER_FORMAT = 'image/pwg-raster';
const PREFERRED_PWG_DPI = 300;

const NO_BYTES = new Uint8Array(0);
/** An IPP document has no position at which custom commands would be valid. */
const NO_COMMANDS = {
  beforeJob: NO_BYTES,
  afterJob: NO_BYTES,
  beforePage: NO_BYTES,
  afterPage: NO_BYTES,
};

/** Prints as vector PDF, image PDF or PWG Raster, skipping the formats that the printer does not list. */
export async function runIppJob(
  job: PrintJob,
  context: JobContext,
): Promise<PrintOutcome> {
  const options = {
    ...getTransferOptions(job.printer, context),
    path: job.printer.ippPath,
  };
  const capabilities = await getIppCapabilities(options);
  throwIfFault(capabilities.fault);

  async function printIppJob(ippJob: IppJob): Promise<PrintOutcome> {
    const jobId = await submitIppJob(ippJob, options);
    return jobId === undefined || capabilities.isPaused
      ? 'sent'
      : waitForIppJob(jobId, options);
  }

  // Only the first IPP job can fall back, because a later fallback would repeat printed copies.
  const firstResult = await runWithFallback(
    listRenderers(job, capabilities, context).map(render => async () => {
      const [firstJob, ...remainingJobs] = await render();
      return { outcome: await printIppJob(firstJob), remainingJobs };
    }),
  );
  let { outcome } = firstResult;
  for (const ippJob of firstResult.remainingJobs) {
    outcome = await printIppJob(ippJob);
  }
  return outcome;
}

/** Lists one renderer a format, in order of preference. Each returns the IPP jobs of all copies. */
function listRenderers(
  job: PrintJob,
  capabilities: IppCapabilities,
  context: JobContext,
): (() => Promise<IppJob[]>)[] {
  async function renderPdfJobs(kind: PdfKind): Promise<IppJob[]> {
    const chunks = [await renderPdfJob(job, kind, context)];
    return splitCopyCount(job.copyCount, capabilities.maxCopyCount).map(
      copyCount => ({ chunks, documentFormat: PDF_FORMAT, copyCount }),
    );
  }

  async function renderPwgJobs(): Promise<IppJob[]> {
    const printer = {
      ...job.printer,
      dpi: selectPwgDpi(capabilities),
      printableWidthMm: Infinity,
    };
    const template = { ...job.template, commands: NO_COMMANDS };
    const chunks = await renderRasterJob(
      { ...job, printer, template },
      pwgRaster,
      context,
    );
    return [{ chunks, documentFormat: PWG_RASTER_FORMAT, copyCount: 1 }];
  }

  const pdfKinds = capabilities.documentFormats.includes(PDF_FORMAT)
    ? getPdfKinds(job)
    : [];
  return [
    ...pdfKinds.map(kind => () => renderPdfJobs(kind)),
    ...(acceptsGrayPwgRaster(capabilities) ? [renderPwgJobs] : []),
  ];
}

/** Returns the copy count of each IPP job: a printer that cannot make the copies gets one job a copy. */
function splitCopyCount(copyCount: number, maxCopyCount: number): number[] {
  return copyCount <= maxCopyCount ? [copyCount] : new Array(copyCount).fill(1);
}

function acceptsGrayPwgRaster({
  documentFormats,
  pwgColorTypes,
}: IppCapabilities): boolean {
  return (
    documentFormats.includes(PWG_RASTER_FORMAT) &&
    (pwgColorTypes.length === 0 || pwgColorTypes.includes('sgray_8'))
  );
}

function selectPwgDpi({ pwgResolutions }: IppCapabilities): number {
  const getDistance = (dpi: number) => Math.abs(dpi - PREFERRED_PWG_DPI);
  const usableResolutions = pwgResolutions.filter(
    dpi => dpi >= 100 && dpi <= 720,
  );
  return (
    usableResolutions.sort(
      (first, second) => getDistance(first) - getDistance(second),
    )[0] ?? PREFERRED_PWG_DPI
  );
}
