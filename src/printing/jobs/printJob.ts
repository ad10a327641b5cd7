import type { TcpConnector } from '../../device/tcpConnector';
import type { Printer } from '../../models/printer';
import type { FontLibrary } from '../layout/fontLibrary';
import type { CapturePage } from '../render/capturePage';
import type { PrintDocument, Template } from '../template/template';
import type { TransferOptions } from '../transports/transfer';

export type PrintJob = {
  printer: Printer;
  template: Template;
  document: PrintDocument;
  copyCount: number;
};

export type PrintProgress = {
  stage: 'connecting' | 'searching' | 'rendering' | 'sending';
  /** The completed part of `stage`, from 0 to 1. */
  fraction: number;
};

export type JobContext = {
  tcpConnector: TcpConnector;
  fontLibrary: FontLibrary;
  capturePage: CapturePage;
  signal: AbortSignal;
  onProgress: (progress: PrintProgress) => void;
};

export function getTransferOptions(
  printer: Printer,
  context: JobContext,
): TransferOptions {
  return {
    host: printer.ip,
    port: printer.port,
    tcpConnector: context.tcpConnector,
    signal: context.signal,
    onProgress: fraction => context.onProgress({ stage: 'sending', fraction }),
  };
}
