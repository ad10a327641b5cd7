/** A condition that the printer itself reports. */
export type PrinterFault =
  'outOfPaper' | 'outOfRibbon' | 'coverOpen' | 'paperJam' | 'printerError';

export type PrintFailureReason =
  | PrinterFault
  | 'noWifi'
  | 'notReachable'
  | 'timedOut'
  | 'connectionLost'
  | 'invalidReply'
  | 'rejected'
  | 'unsupportedFormat'
  | 'renderFailed'
  | 'cancelled';

export class PrintError extends Error {
  readonly reason: PrintFailureReason;

  constructor(reason: PrintFailureReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

export function throwIfFault(fault: PrinterFault | null): void {
  if (fault) {
    throw new PrintError(fault, `The printer reported fault=${fault}`);
  }
}

export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new PrintError(
      'cancelled',
      'The job was cancelled through its signal',
    );
  }
}
