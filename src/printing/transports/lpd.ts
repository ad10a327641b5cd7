import { countBytes, LF, NUL, toBytes } from '../bytes';
import { PrintError } from '../printError';
import { withConnection, type PrinterConnection } from './printerConnection';
import type { PrintOutcome, TransferOptions } from './transfer';

const RECEIVE_JOB = 0x02;
const RECEIVE_CONTROL_FILE = 0x02;
const RECEIVE_DATA_FILE = 0x03;
const CLIENT_NAME = 'shiftline';

export type LpdJob = { chunks: Uint8Array[]; queue: string };

/** Sends a job by the Line Printer Daemon protocol (RFC 1179), which never confirms printing. */
export function sendLpd(
  { chunks, queue }: LpdJob,
  options: TransferOptions,
): Promise<PrintOutcome> {
  const jobNumber = String(Date.now() % 1000).padStart(3, '0');
  const controlFileName = `cfA${jobNumber}${CLIENT_NAME}`;
  const dataFileName = `dfA${jobNumber}${CLIENT_NAME}`;
  // The `l` line prints the data file without filtering its control characters.
  const controlFile = toBytes(
    `H${CLIENT_NAME}\nP${CLIENT_NAME}\nl${dataFileName}\nU${dataFileName}\n`,
  );

  return withConnection(options, async connection => {
    await sendStep(connection, 'queue', toBytes(RECEIVE_JOB, queue, LF));
    await sendStep(
      connection,
      'controlFileHeader',
      toBytes(
        RECEIVE_CONTROL_FILE,
        `${controlFile.length} ${controlFileName}`,
        LF,
      ),
    );
    await sendStep(connection, 'controlFile', toBytes(controlFile, NUL));
    await sendStep(
      connection,
      'dataFileHeader',
      toBytes(RECEIVE_DATA_FILE, `${countBytes(chunks)} ${dataFileName}`, LF),
    );
    await connection.writeJob(chunks);
    await sendStep(connection, 'dataFile', toBytes(NUL));
    return 'sent' as const;
  });
}

async function sendStep(
  connection: PrinterConnection,
  step: string,
  data: Uint8Array,
): Promise<void> {
  await connection.write(data);
  const acknowledgement = await connection.readReply(bytes =>
    bytes.length > 0 ? bytes[0] : null,
  );
  if (acknowledgement !== NUL) {
    throw new PrintError(
      'rejected',
      `LPD step=${step} got acknowledgement=${acknowledgement}`,
    );
  }
}
