import { DLE, GS, toBytes } from '../bytes';
import { throwIfFault, type PrinterFault } from '../printError';
import type { PrinterConnection } from '../transports/printerConnection';
import type { CompletionWaiter, PrintOutcome } from '../transports/transfer';
import { STATUS_TIMEOUT_MS } from './rasterLanguage';

const EOT = 0x04;
/** A real-time command: it is answered at once, and proves nothing about completion. */
const QUERY_OFFLINE_CAUSE = toBytes(DLE, EOT, 2);
/** Answered in buffer order, so its reply proves that all earlier data was processed. */
const QUERY_PAPER_SENSOR = toBytes(GS, 'r', 1);
const AUTOMATIC_STATUS_LENGTH = 4;

export type EscPosReplies = {
  /** The last reply to a real-time query. */
  realTimeStatus: number | null;
  paperSensorStatus: number | null;
};

/** Tells the replies apart by their fixed bits, and skips automatic status messages. */
export function parseEscPosReplies(bytes: Uint8Array): EscPosReplies {
  const replies: EscPosReplies = {
    realTimeStatus: null,
    paperSensorStatus: null,
  };
  for (let index = 0; index < bytes.length; index++) {
    const byte = bytes[index];
    if ((byte & 0x93) === 0x12) {
      replies.realTimeStatus = byte;
    } else if ((byte & 0x93) === 0x10) {
      index += AUTOMATIC_STATUS_LENGTH - 1;
    } else if ((byte & 0x90) === 0) {
      replies.paperSensorStatus = byte;
    }
  }
  return replies;
}

export async function checkEscPosStatus(
  connection: PrinterConnection,
): Promise<CompletionWaiter | null> {
  await connection.write(QUERY_OFFLINE_CAUSE);
  const offlineCause = await connection.readReply(
    bytes => parseEscPosReplies(bytes).realTimeStatus,
    STATUS_TIMEOUT_MS,
  );
  if (offlineCause === null) {
    return null;
  }
  throwIfFault(getOfflineFault(offlineCause));

  // Some printers implement only the real-time query.
  await connection.write(QUERY_PAPER_SENSOR);
  return (await readPaperSensor(connection))
    ? () => waitForCompletion(connection)
    : null;
}

async function waitForCompletion(
  connection: PrinterConnection,
): Promise<PrintOutcome> {
  connection.takeReceivedBytes();
  await connection.write(QUERY_PAPER_SENSOR);
  let previousFault: PrinterFault | null = null;
  // A printer with a fault stops processing its buffer, so only a real-time query is answered.
  while (!(await readPaperSensor(connection))) {
    const fault = getOfflineFault(
      parseEscPosReplies(connection.takeReceivedBytes()).realTimeStatus ?? 0,
    );
    // Image data can contain other real-time queries, whose replies resemble a fault once.
    if (fault === previousFault) {
      throwIfFault(fault);
    }
    previousFault = fault;
    await connection.write(QUERY_OFFLINE_CAUSE);
  }
  return 'printed';
}

/** Resolves to false when no reply arrives in time, and rejects when the roll is empty. */
async function readPaperSensor(
  connection: PrinterConnection,
): Promise<boolean> {
  const status = await connection.readReply(
    bytes => parseEscPosReplies(bytes).paperSensorStatus,
    STATUS_TIMEOUT_MS,
  );
  if (status === null) {
    return false;
  }
  throwIfFault((status & 0x0c) === 0x0c ? 'outOfPaper' : null);
  return true;
}

function getOfflineFault(offlineCause: number): PrinterFault | null {
  if (offlineCause & 0x04) {
    return 'coverOpen';
  }
  if (offlineCause & 0x20) {
    return 'outOfPaper';
  }
  return offlineCause & 0x40 ? 'printerError' : null;
}
