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
  | 'busy'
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

export function createCancellationError(): PrintError {
  return new PrintError('cancelled', 'The job was aborted through its signal');
}

export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) {
    throw createCancellationError();
  }
}

/** Settles as `promise` does, but rejects as soon as `signal` is aborted. */
export function rejectOnAbort<Result>(
  promise: Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(createCancellationError());
    signal.addEventListener('abort', handleAbort);
    promise
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort));
  });
}
