import {
  PrintError,
  throwIfCancelled,
  type PrinterFault,
  type PrintFailureReason,
} from '../printError';
import { sleep } from '../sleep';
import {
  IppTag,
  MIN_IPP_ERROR_STATUS,
  type IppAttribute,
  type IppMessage,
} from './ippMessage';
import { sendIppRequest, type IppOptions } from './ippRequest';
import type { PrintOutcome } from './transfer';

export const IppOperation = {
  printJob: 0x02,
  cancelJob: 0x08,
  getJobAttributes: 0x09,
  getPrinterAttributes: 0x0b,
} as const;

export const IppJobState = {
  processing: 5,
  stopped: 6,
  cancelled: 7,
  aborted: 8,
  completed: 9,
} as const;

const REASONS_BY_STATUS = new Map<number, PrintFailureReason>([
  [0x040a, 'unsupportedFormat'], // client-error-document-format-not-supported
  [0x0411, 'unsupportedFormat'], // client-error-document-format-error
  [0x0507, 'busy'], // server-error-busy
]);
const FORMAT_ERROR_REASONS = [
  'unsupported-document-format',
  'document-format-error',
];
const PRINTER_STATE_STOPPED = 5;
const POLL_INTERVAL_MS = 1000;
const MAX_POLL_COUNT = 45;

/** Reasons with the suffix -warning or -report do not stop the printer (RFC 8011, 5.4.12). */
const FAULTS_BY_STATE_REASON = new Map<string, PrinterFault>([
  ['media-empty', 'outOfPaper'],
  ['media-needed', 'outOfPaper'],
  ['media-jam', 'paperJam'],
  ['cover-open', 'coverOpen'],
  ['door-open', 'coverOpen'],
]);

export type IppCapabilities = {
  documentFormats: string[];
  pwgResolutions: number[];
  pwgColorTypes: string[];
  maxCopyCount: number;
  fault: PrinterFault | null;
  isPaused: boolean;
};

export type IppJob = {
  chunks: Uint8Array[];
  documentFormat: string;
  copyCount: number;
};

export async function getIppCapabilities(
  options: IppOptions,
): Promise<IppCapabilities> {
  const requestedAttributes = buildRequestedAttributes([
    'document-format-supported',
    'pwg-raster-document-resolution-supported',
    'pwg-raster-document-type-supported',
    'copies-supported',
    'printer-state',
    'printer-state-reasons',
  ]);
  const reply = await sendIppRequest(
    {
      operation: IppOperation.getPrinterAttributes,
      operationAttributes: [requestedAttributes],
    },
    options,
  );
  throwIfRejected(reply);
  const faults = getStrings(reply, 'printer-state-reasons').map(reason =>
    FAULTS_BY_STATE_REASON.get(reason.replace(/-error$/, '')),
  );
  return {
    documentFormats: getStrings(reply, 'document-format-supported'),
    pwgResolutions: getNumbers(
      reply,
      'pwg-raster-document-resolution-supported',
    ),
    pwgColorTypes: getStrings(reply, 'pwg-raster-document-type-supported'),
    maxCopyCount: getNumbers(reply, 'copies-supported')[0] ?? 1,
    fault: faults.find(fault => fault !== undefined) ?? null,
    isPaused: getNumbers(reply, 'printer-state')[0] === PRINTER_STATE_STOPPED,
  };
}

/** Resolves to the job's ID. Rejects with reason `unsupportedFormat` only if nothing was printed. */
export async function submitIppJob(
  job: IppJob,
  options: IppOptions,
): Promise<number | undefined> {
  const reply = await sendIppRequest(
    {
      operation: IppOperation.printJob,
      operationAttributes: [
        { tag: IppTag.name, name: 'job-name', values: ['Shiftline'] },
        {
          tag: IppTag.mimeMediaType,
          name: 'document-format',
          values: [job.documentFormat],
        },
      ],
      jobAttributes:
        job.copyCount > 1
          ? [{ tag: IppTag.integer, name: 'copies', values: [job.copyCount] }]
          : [],
      document: job.chunks,
    },
    options,
  );
  throwIfRejected(reply);
  return getNumbers(reply, 'job-id')[0];
}

/**
 * Polls an accepted job. A job that stays queued, or whose state cannot be read, is `sent`:
 * it will still print, so reporting a failure would invite a duplicate.
 */
export async function waitForIppJob(
  jobId: number,
  options: IppOptions,
): Promise<PrintOutcome> {
  const jobIdAttribute = {
    tag: IppTag.integer,
    name: 'job-id',
    values: [jobId],
  };
  const request = {
    operation: IppOperation.getJobAttributes,
    operationAttributes: [
      jobIdAttribute,
      buildRequestedAttributes([
        'job-state',
        'job-state-reasons',
        'job-impressions-completed',
      ]),
    ],
  };
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    const reply = await sendIppRequest(request, options).catch(() => null);
    if (options.signal.aborted) {
      requestCancellation(jobIdAttribute, options);
    }
    throwIfCancelled(options.signal);
    const outcome = reply ? getJobOutcome(reply) : 'sent';
    if (outcome) {
      return outcome;
    }
    await sleep(POLL_INTERVAL_MS, options.signal);
  }
  return 'sent';
}

/** Returns null while the job is pending or printing. */
function getJobOutcome(reply: IppMessage): PrintOutcome | null {
  const jobState: number | undefined = getNumbers(reply, 'job-state')[0];
  if (jobState === IppJobState.aborted || jobState === IppJobState.cancelled) {
    const reasons = getStrings(reply, 'job-state-reasons');
    const hasOutput = getNumbers(reply, 'job-impressions-completed')[0] > 0;
    const isFormatError =
      !hasOutput &&
      reasons.some(reason => FORMAT_ERROR_REASONS.includes(reason));
    throw new PrintError(
      isFormatError ? 'unsupportedFormat' : 'rejected',
      `The IPP job ended with job-state=${jobState} and job-state-reasons=${reasons}`,
    );
  }
  if (jobState === IppJobState.completed) {
    return 'printed';
  }
  return jobState === undefined || jobState === IppJobState.stopped
    ? 'sent'
    : null;
}

/** Best effort: the job may already have printed. */
function requestCancellation(
  jobIdAttribute: IppAttribute,
  options: IppOptions,
): void {
  sendIppRequest(
    {
      operation: IppOperation.cancelJob,
      operationAttributes: [jobIdAttribute],
    },
    { ...options, signal: new AbortController().signal },
  ).catch(() => null);
}

function throwIfRejected({ code }: IppMessage): void {
  if (code >= MIN_IPP_ERROR_STATUS) {
    throw new PrintError(
      REASONS_BY_STATUS.get(code) ?? 'rejected',
      `The IPP request got status-code=0x${code.toString(16)}`,
    );
  }
}

function buildRequestedAttributes(names: string[]): IppAttribute {
  return { tag: IppTag.keyword, name: 'requested-attributes', values: names };
}

function getStrings(message: IppMessage, name: string): string[] {
  return (message.attributes.get(name) ?? []).filter(
    value => typeof value === 'string',
  );
}

function getNumbers(message: IppMessage, name: string): number[] {
  return (message.attributes.get(name) ?? []).filter(
    value => typeof value === 'number',
  );
}
