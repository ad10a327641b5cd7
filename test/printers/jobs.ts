import { InMemoryNetwork } from '../../dev/printerSimulator/inMemoryNetwork';
import { createMemoryKeyValueStore } from '../fakes/createMemoryKeyValueStore';
import { buildOrderPrintDocument } from '../printing/documents';
import { createTestFontLibrary } from '../printing/fonts';
import { readDefaultTemplate } from '../printing/templates';
import { buildPrinter } from './builders';

const fontLibrary = createTestFontLibrary();

const TEMPLATE_KEYS = {
  receipt: 'orderReceipt80',
  label: 'orderLabel',
  dotMatrix: 'orderReport',
  a4: 'orderA4',
} as const;

export const LOCAL_NETWORK = {
  ipAddress: '192.0.2.10',
  subnetMask: '255.255.255.0',
};

/** Builds a job that prints an order with the default template for the printer's type. */
export function buildJob(printerOverrides = {}, overrides = {}) {
  const printer = buildPrinter(printerOverrides);
  const template = readDefaultTemplate(TEMPLATE_KEYS[printer.type]);
  return {
    printer,
    template,
    document: buildOrderPrintDocument(),
    copyCount: 1,
    ...overrides,
  };
}

/** `network` implements both socket interfaces. */
export function createPrintContext(network, overrides = {}) {
  return {
    tcpConnector: network,
    udpSocketFactory: network,
    networkMonitor: { getLocalNetwork: async () => LOCAL_NETWORK },
    keyValueStore: createMemoryKeyValueStore(),
    screenWakeLock: { acquire() {}, release() {} },
    fontLibrary,
    capturePage: () =>
      Promise.reject(new Error('This test has no capturePage')),
    signal: new AbortController().signal,
    onProgress: () => {},
    ...overrides,
  };
}

/** Returns transfer options for a host whose only port is served by `service`. */
export function createTransferOptions(service, overrides = {}) {
  const host = {
    ip: '192.0.2.21',
    isPoweredOn: true,
    tcpServices: { 9100: service },
    udpServices: {},
  };
  return {
    tcpConnector: new InMemoryNetwork([host]),
    host: host.ip,
    port: 9100,
    signal: new AbortController().signal,
    ...overrides,
  };
}

/** Advances Jest's fake timers until `promise` settles. */
export async function runUntilSettled<Result>(
  promise: Promise<Result>,
): Promise<Result> {
  let isSettled = false;
  const markSettled = () => {
    isSettled = true;
  };
  promise.then(markSettled, markSettled);
  await jest.advanceTimersByTimeAsync(0);
  while (!isSettled) {
    await jest.advanceTimersToNextTimerAsync();
  }
  return promise;
}

export function getPrintoutKinds(printer): string[] {
  return printer.printouts.map(({ kind }) => kind);
}
