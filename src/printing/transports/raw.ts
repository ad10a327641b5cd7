import { countBytes } from '../bytes';
import { SEND_TIMEOUT_MS, withConnection } from './printerConnection';
import type { PrintOutcome, StatusCheck, TransferOptions } from './transfer';

const MIN_DRAIN_MS = 500;

export type RawJob = {
  chunks: Uint8Array[];
  checkStatus?: StatusCheck;
  /** A low estimate of the rate at which the printer consumes data. */
  drainBytesPerSecond: number;
  /** The data length of the longest image command, for a language that ignores NUL bytes. */
  paddingByteCount?: number;
};

/**
 * Sends a job to a raw socket (port 9100). Closing the socket before the printer has read
 * everything can truncate the job, so it stays open until the printer confirms completion,
 * or for a size-based delay when the printer reports no status.
 */
export function sendRaw(
  job: RawJob,
  options: TransferOptions,
): Promise<PrintOutcome> {
  return withConnection(options, async connection => {
    const waitForCompletion = await job.checkStatus?.(connection);
    if (!waitForCompletion && job.paddingByteCount) {
      // An interrupted job can leave the printer inside an image command. Without padding it
      // would take this job's first commands as image data, and print the rest as text.
      await connection.write(new Uint8Array(job.paddingByteCount));
    }
    const startTime = Date.now();
    await connection.writeJob(job.chunks);
    if (waitForCompletion) {
      return waitForCompletion();
    }
    // The upper bound keeps a fully written job from ending as a timeout.
    const drainMs = Math.min(
      (countBytes(job.chunks) / job.drainBytesPerSecond) * 1000,
      SEND_TIMEOUT_MS * 0.9,
    );
    await connection.waitForEnd(
      MIN_DRAIN_MS + Math.max(0, startTime + drainMs - Date.now()),
    );
    return 'sent';
  });
}
