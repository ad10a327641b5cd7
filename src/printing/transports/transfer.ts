import type { TcpConnector, TcpEndpoint } from '../../device/tcpConnector';
import type { PrinterConnection } from './printerConnection';

/** `printed` means that the printer confirmed completion; `sent`, that it only took the data. */
export type PrintOutcome = 'printed' | 'sent';

export type TransferOptions = TcpEndpoint & {
  tcpConnector: TcpConnector;
  signal: AbortSignal;
  /** Reports the fraction of the job's bytes that were written, from 0 to 1. */
  onProgress?: (fraction: number) => void;
};

/** Waits until the printer has consumed the job that was just written. Rejects on a fault. */
export type CompletionWaiter = () => Promise<PrintOutcome>;

/**
 * Queries an idle printer before a job, and rejects on a fault. Resolves to null
 * when the printer's replies cannot tell when a job has been consumed.
 */
export type StatusCheck = (
  connection: PrinterConnection,
) => Promise<CompletionWaiter | null>;
