import { InMemoryNetwork } from '../../dev/printerSimulator/inMemoryNetwork';
import { createEpsonReceiptPrinter } from '../../dev/printerSimulator/printers';
import {
  buildJob,
  createPrintContext,
  getPrintoutKinds,
  runUntilSettled,
} from '../../test/printers/jobs';
import { printDocument } from './printService';
import { loadSavedPrinters, savePrinter } from './printerService';

const SAVED_IP = '192.0.2.21';
const NEW_IP = '192.0.2.121';

let printer;
let network;
let context;

jest.useFakeTimers();

beforeEach(() => {
  printer = createEpsonReceiptPrinter();
  network = new InMemoryNetwork([printer]);
  context = createPrintContext(network);
});

function addOtherPrinterAtSavedIp() {
  const otherPrinter = createEpsonReceiptPrinter(99);
  otherPrinter.update({ ip: SAVED_IP });
  network.hosts.push(otherPrinter);
  return otherPrinter;
}

test('a printer at its saved address prints without a rescan', async () => {
  const hosts = new Set();
  network.onPacket = ({ host }) => hosts.add(host);

  await runUntilSettled(printDocument(buildJob(), context));

  expect([...hosts]).toEqual([SAVED_IP]);
});

test('a printer whose address changed is found by its MAC address', async () => {
  printer.update({ ip: NEW_IP });
  expect(await runUntilSettled(printDocument(buildJob(), context))).toEqual({
    outcome: 'printed',
    newIp: NEW_IP,
  });
});

test('the new address is stored', async () => {
  const job = buildJob();
  await savePrinter(context.keyValueStore, job.printer);
  printer.update({ ip: NEW_IP });

  await runUntilSettled(printDocument(job, context));

  expect((await loadSavedPrinters(context.keyValueStore)).printers[0].ip).toBe(
    NEW_IP,
  );
});

test('a printer that took over the saved address does not get the job', async () => {
  printer.update({ ip: NEW_IP });
  const otherPrinter = addOtherPrinterAtSavedIp();

  await runUntilSettled(printDocument(buildJob(), context));

  expect([printer, otherPrinter].map(getPrintoutKinds)).toEqual([
    ['bitmap'],
    [],
  ]);
});

test('a printer that is switched off is not reachable, although another has its address', async () => {
  printer.update({ isPoweredOn: false });
  addOtherPrinterAtSavedIp();
  await expect(
    runUntilSettled(printDocument(buildJob(), context)),
  ).rejects.toMatchObject({ reason: 'notReachable' });
});

test('a printer without a MAC address prints at its saved address', async () => {
  delete printer.udpServices[3289];
  await runUntilSettled(printDocument(buildJob({ macAddresses: [] }), context));
  expect(getPrintoutKinds(printer)).toEqual(['bitmap']);
});

test('a phone without a local network reports no Wi-Fi', async () => {
  context.networkMonitor.getLocalNetwork = async () => null;
  await expect(
    runUntilSettled(printDocument(buildJob(), context)),
  ).rejects.toMatchObject({ reason: 'noWifi' });
});

test('cancelling ends a rescan and closes its sockets', async () => {
  printer.update({ isPoweredOn: false });
  const controller = new AbortController();
  const onProgress = () => setTimeout(() => controller.abort(), 100);

  const result = printDocument(buildJob(), {
    ...context,
    signal: controller.signal,
    onProgress,
  });

  await expect(runUntilSettled(result)).rejects.toMatchObject({
    reason: 'cancelled',
  });
  expect(network.openSocketCount).toBe(0);
});

test('jobs for one printer never hold two connections', async () => {
  const events = [];
  const service = printer.tcpServices[9100];
  printer.tcpServices[9100] = peer => {
    events.push('open');
    return { ...service(peer), end: () => events.push('close') };
  };

  await runUntilSettled(
    Promise.all([
      printDocument(buildJob(), context),
      printDocument(buildJob(), context),
    ]),
  );

  expect(events).toEqual(['open', 'close', 'open', 'close']);
});

function recordWakeLockEvents(): string[] {
  const events = [];
  context.screenWakeLock = {
    acquire: () => events.push('acquire'),
    release: () => events.push('release'),
  };
  return events;
}

test('the screen stays on until the job has printed', async () => {
  const events = recordWakeLockEvents();
  printer.onChange = () => events.push('print');

  await runUntilSettled(printDocument(buildJob(), context));

  expect(events).toEqual(['acquire', 'print', 'release']);
});

test('a failed job releases the wake lock', async () => {
  const events = recordWakeLockEvents();
  printer.update({ isPoweredOn: false });

  await runUntilSettled(printDocument(buildJob(), context).catch(() => {}));

  expect(events).toEqual(['acquire', 'release']);
});
