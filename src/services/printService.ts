import type { Dependencies } from '../device/dependencies';
import type { Printer } from '../models/printer';
import { getScanRange } from '../printing/discovery/ipv4';
import {
  confirmPrinterAddress,
  locatePrinter,
} from '../printing/discovery/locatePrinter';
import type { JobContext, PrintJob } from '../printing/jobs/printJob';
import { runPrintJob } from '../printing/jobs/runPrintJob';
import { PrintError, throwIfCancelled } from '../printing/printError';
import type { PrintOutcome } from '../printing/transports/transfer';
import { updatePrinterIp } from './printerService';

export type PrintContext = JobContext &
  Pick<
    Dependencies,
    'keyValueStore' | 'networkMonitor' | 'screenWakeLock' | 'udpSocketFactory'
  >;

export type PrintResult = {
  outcome: PrintOutcome;
  /** The printer's new address, when it was found by a rescan. */
  newIp: string | null;
};

/** The last job of each printer, by MAC address or IP address. */
const lastJobs = new Map<string, Promise<unknown>>();

/** Prints `job` after the printer's earlier jobs have ended. Rejects with a PrintError. */
export function printDocument(
  job: PrintJob,
  context: PrintContext,
): Promise<PrintResult> {
  const printerKey = job.printer.macAddresses[0] ?? job.printer.ip;
  const result = Promise.resolve(lastJobs.get(printerKey)).then(() => {
    // A transfer can outlast the phone's auto-lock, after which iOS suspends its socket.
    context.screenWakeLock.acquire();
    return locateAndPrint(job, context).finally(context.screenWakeLock.release);
  });
  lastJobs.set(
    printerKey,
    result.catch(() => undefined),
  );
  return result;
}

async function locateAndPrint(
  job: PrintJob,
  context: PrintContext,
): Promise<PrintResult> {
  const ip = await resolvePrinterIp(job.printer, context);
  const hasMoved = ip !== job.printer.ip;
  if (hasMoved) {
    // A failed write costs only another rescan before the next job.
    await updatePrinterIp(context.keyValueStore, job.printer.id, ip).catch(
      () => undefined,
    );
  }
  const outcome = await runPrintJob(
    { ...job, printer: { ...job.printer, ip } },
    context,
  );
  return { outcome, newIp: hasMoved ? ip : null };
}

/** Never resolves to an address whose MAC is unconfirmed: another printer may have taken it. */
async function resolvePrinterIp(
  printer: Printer,
  context: PrintContext,
): Promise<string> {
  const localNetwork = await context.networkMonitor.getLocalNetwork();
  if (!localNetwork) {
    throw new PrintError('noWifi', 'The phone has no local network');
  }
  if (
    printer.macAddresses.length === 0 ||
    (await confirmPrinterAddress(printer, context))
  ) {
    return printer.ip;
  }
  throwIfCancelled(context.signal);

  context.onProgress({ stage: 'searching', fraction: 0 });
  const ip = await locatePrinter(printer, getScanRange(localNetwork), context);
  throwIfCancelled(context.signal);
  if (!ip) {
    throw new PrintError(
      'notReachable',
      `No host answered with macAddresses=${printer.macAddresses}`,
    );
  }
  return ip;
}
