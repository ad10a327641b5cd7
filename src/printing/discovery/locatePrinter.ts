import type { UdpSocketFactory } from '../../device/udpSocketFactory';
import type { Printer } from '../../models/printer';
import { sleep } from '../sleep';
import { haveCommonMacAddress } from './identity';
import { IdentityQuerier } from './identityQuerier';
import type { ScanRange } from './ipv4';

const ADDRESS_TIMEOUT_MS = 700;
const RESCAN_TIMEOUT_MS = 1500;
/** UDP is lossy, and a sleeping printer can miss the first query. */
const ATTEMPT_COUNT = 2;

type PrinterAddress = Pick<Printer, 'ip' | 'macAddresses'>;
export type LocateOptions = {
  udpSocketFactory: UdpSocketFactory;
  signal: AbortSignal;
};

/** Resolves to true when one of the printer's MAC addresses answers at its saved IP address. */
export async function confirmPrinterAddress(
  printer: PrinterAddress,
  options: LocateOptions,
): Promise<boolean> {
  const ip = await findMacAddress(
    printer,
    querier => querier.queryHosts([printer.ip]),
    ADDRESS_TIMEOUT_MS,
    options,
  );
  return ip === printer.ip;
}

/**
 * Resolves to the IP address in `range` that answers with one of the printer's MAC addresses,
 * or to null. It uses only UDP, because a TCP probe can reset another printer's running job.
 */
export function locatePrinter(
  printer: PrinterAddress,
  range: ScanRange,
  options: LocateOptions,
): Promise<string | null> {
  return findMacAddress(
    printer,
    querier => querier.queryRange(range),
    RESCAN_TIMEOUT_MS,
    options,
  );
}

async function findMacAddress(
  printer: PrinterAddress,
  sendQueries: (querier: IdentityQuerier) => Promise<void>,
  timeoutMs: number,
  { udpSocketFactory, signal }: LocateOptions,
): Promise<string | null> {
  let matchingIp: string | null = null;
  const searchController = new AbortController();
  const querier = new IdentityQuerier(udpSocketFactory, (ip, identity) => {
    if (haveCommonMacAddress(printer, identity)) {
      matchingIp = ip;
      endSearch();
    }
  });
  function endSearch() {
    searchController.abort();
    querier.close();
  }

  signal.addEventListener('abort', endSearch);
  try {
    for (
      let attempt = 0;
      attempt < ATTEMPT_COUNT &&
      !searchController.signal.aborted &&
      !signal.aborted;
      attempt++
    ) {
      await sendQueries(querier);
      await sleep(timeoutMs, searchController.signal);
    }
    return matchingIp;
  } finally {
    signal.removeEventListener('abort', endSearch);
    endSearch();
  }
}
