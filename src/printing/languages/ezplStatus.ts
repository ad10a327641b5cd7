import { decodeLatin1, toBytes } from '../bytes';
import { throwIfFault, type PrinterFault } from '../printError';
import type { PrinterConnection } from '../transports/printerConnection';
import type { CompletionWaiter, PrintOutcome } from '../transports/transfer';
import { STATUS_TIMEOUT_MS } from './rasterLanguage';

const ENABLE_IMMEDIATE_REPLIES = toBytes('^XSET,IMMEDIATE,1\r');
/** Printable text on any other kind of printer, so discovery must never send it. */
const QUERY_STATUS = toBytes('~S,CHECK\r');
const POLL_INTERVAL_MS = 300;
const IDLE_POLL_COUNT = 4;

export type EzplStatus = 'ready' | 'busy' | PrinterFault;

const STATUSES_BY_CODE: Record<string, EzplStatus | undefined> = {
  '00': 'ready',
  '01': 'outOfPaper',
  '02': 'outOfPaper',
  '03': 'outOfRibbon',
  '04': 'coverOpen',
  '50': 'busy',
  '60': 'busy',
};

export function parseEzplStatus(bytes: Uint8Array): EzplStatus | null {
  const match = /(?:^|[\r\n])(\d\d)[\r\n]/.exec(decodeLatin1(bytes));
  return match && (STATUSES_BY_CODE[match[1]] ?? 'printerError');
}

export async function checkEzplStatus(
  connection: PrinterConnection,
): Promise<CompletionWaiter | null> {
  await connection.write(ENABLE_IMMEDIATE_REPLIES);
  const status = await queryStatus(connection, STATUS_TIMEOUT_MS);
  return status && (() => waitForCompletion(connection));
}

/** Any reply proves that the job was read. Only "busy", then "ready", proves that it printed. */
async function waitForCompletion(
  connection: PrinterConnection,
): Promise<PrintOutcome> {
  let wasBusy = false;
  let idlePollCount = 0;
  while (idlePollCount < IDLE_POLL_COUNT) {
    if ((await queryStatus(connection)) === 'busy') {
      wasBusy = true;
    } else if (wasBusy) {
      return 'printed';
    } else {
      idlePollCount++;
    }
    await connection.pause(POLL_INTERVAL_MS);
  }
  return 'sent';
}

async function queryStatus(
  connection: PrinterConnection,
  timeoutMs?: number,
): Promise<EzplStatus | null> {
  await connection.write(QUERY_STATUS);
  const status = await connection.readReply(parseEzplStatus, timeoutMs);
  throwIfFault(status === 'ready' || status === 'busy' ? null : status);
  return status;
}
