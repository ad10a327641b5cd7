import { ESC, toBytes } from '../bytes';
import { throwIfFault, type PrinterFault } from '../printError';
import type { PrinterConnection } from '../transports/printerConnection';
import type { CompletionWaiter } from '../transports/transfer';
import { STATUS_TIMEOUT_MS } from './rasterLanguage';

/** ESC ACK SOH, which is answered at once. */
const QUERY_STATUS = toBytes(ESC, 0x06, 0x01);
/** ETB, which changes a counter in the status once all earlier data has been printed. */
const INCREMENT_COUNTER = toBytes(0x17);
const MIN_STATUS_LENGTH = 7;
const COUNTER_INDEX = 7;
const POLL_INTERVAL_MS = 300;
const COUNTER_TEST_POLL_COUNT = 3;

export type StarStatus = { fault: PrinterFault | null; counter: number | null };

/** Returns the last complete status in `bytes`. Star printers also send one unprompted. */
export function parseStarStatus(bytes: Uint8Array): StarStatus | null {
  let lastStatus: StarStatus | null = null;
  for (let index = 0; index < bytes.length; index++) {
    const header = bytes[index];
    const length = ((header >> 2) & 0x18) | ((header >> 1) & 0x07);
    if (
      (header & 0x91) === 0x01 &&
      length >= MIN_STATUS_LENGTH &&
      index + length <= bytes.length
    ) {
      const status = bytes.subarray(index, index + length);
      lastStatus = {
        fault: getFault(status),
        counter: length > COUNTER_INDEX ? status[COUNTER_INDEX] : null,
      };
      index += length - 1;
    }
  }
  return lastStatus;
}

function getFault(status: Uint8Array): PrinterFault | null {
  if (status[2] & 0x20) {
    return 'coverOpen';
  }
  if (status[5] & 0x08) {
    return 'outOfPaper';
  }
  return status[3] & 0x2c || status[4] & 0x0a ? 'printerError' : null;
}

export async function checkStarStatus(
  connection: PrinterConnection,
): Promise<CompletionWaiter | null> {
  const initialCounter = await queryCounter(connection);
  if (initialCounter === null) {
    return null;
  }
  // Incrementing the counter once before the job shows whether this printer implements it.
  const counter = await incrementCounter(
    connection,
    initialCounter,
    COUNTER_TEST_POLL_COUNT,
  );
  if (counter === null) {
    return null;
  }
  return async () => {
    await incrementCounter(connection, counter, Infinity);
    return 'printed';
  };
}

/** Resolves to the new counter, or to null when `maxPollCount` queries show no change. */
async function incrementCounter(
  connection: PrinterConnection,
  previousCounter: number,
  maxPollCount: number,
): Promise<number | null> {
  await connection.write(INCREMENT_COUNTER);
  for (let pollCount = 0; pollCount < maxPollCount; pollCount++) {
    const counter = await queryCounter(connection);
    if (counter !== null && counter !== previousCounter) {
      return counter;
    }
    await connection.pause(POLL_INTERVAL_MS);
  }
  return null;
}

async function queryCounter(
  connection: PrinterConnection,
): Promise<number | null> {
  await connection.write(QUERY_STATUS);
  const status = await connection.readReply(parseStarStatus, STATUS_TIMEOUT_MS);
  throwIfFault(status?.fault ?? null);
  return status?.counter ?? null;
}
