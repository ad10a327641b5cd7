import { setTimeout as sleep } from 'node:timers/promises';
import { createFactoryPrinters } from '../../dev/printerSimulator/printers';
import { LPD_SETTINGS, PRINTER_SETTINGS } from '../../test/printers/builders';
import {
  buildJob,
  createPrintContext,
  getPrintoutKinds,
} from '../../test/printers/jobs';
import { LoopbackNetwork } from '../../test/printers/loopbackNetwork';
import { sendRaw } from '../printing/transports/raw';
import { printDocument } from './printService';

const SLOW_READ_SIZE_BYTES = 4096;

let network;
let printers;

beforeEach(() => {
  network = new LoopbackNetwork();
  printers = createFactoryPrinters();
});

afterEach(() => network.close());

test.each([
  ['receipt', {}, 'bitmap'],
  ['label', {}, 'bitmap'],
  ['dotMatrix', LPD_SETTINGS, 'bitmap'],
  ['a4', {}, 'pdf'],
])(
  'the %s printer prints over real sockets',
  async (type, settings, expectedKind) => {
    await network.serveHost(printers[type]);
    await printDocument(
      buildJob({ ...PRINTER_SETTINGS[type], ...settings }),
      createPrintContext(network),
    );
    expect(getPrintoutKinds(printers[type])).toEqual([expectedKind]);
  },
);

test('a printer whose address changed is found over real sockets', async () => {
  printers.receipt.update({ ip: '192.0.2.121' });
  await network.serveHost(printers.receipt);
  expect(await printDocument(buildJob(), createPrintContext(network))).toEqual({
    outcome: 'printed',
    newIp: '192.0.2.121',
  });
});

test('a slow receiver that sends unsolicited status has read every copy when the job ends', async () => {
  const printer = printers.receipt;
  const service = printer.tcpServices[9100];
  printer.tcpServices[9100] = peer => {
    const session = service(peer);
    return {
      async receive(data) {
        for (
          let offset = 0;
          offset < data.length;
          offset += SLOW_READ_SIZE_BYTES
        ) {
          await sleep(20);
          peer.send(Uint8Array.of(0x12));
          session.receive(data.subarray(offset, offset + SLOW_READ_SIZE_BYTES));
        }
      },
    };
  };
  await network.serveHost(printer);

  await printDocument(
    buildJob({}, { copyCount: 6 }),
    createPrintContext(network),
  );

  expect(getPrintoutKinds(printer)).toEqual(Array(6).fill('bitmap'));
});

test('a slow receiver without status replies gets every byte', async () => {
  const data = Buffer.alloc(144_134, 'slow receiver');
  const receivedData = new Promise(resolve => {
    const chunks = [];
    printers.dotMatrix.tcpServices[9100] = () => ({
      receive: chunk => sleep(100).then(() => chunks.push(chunk)),
      end: () => resolve(Buffer.concat(chunks)),
    });
  });
  await network.serveHost(printers.dotMatrix);
  const options = {
    ...createPrintContext(network),
    host: printers.dotMatrix.ip,
    port: 9100,
  };

  await sendRaw({ chunks: [data], drainBytesPerSecond: 200_000 }, options);

  expect(data.equals(await receivedData)).toBe(true);
});

test('a reset in mid-job is reported as a lost connection', async () => {
  const printer = printers.receipt;
  const service = printer.tcpServices[9100];
  printer.tcpServices[9100] = peer => {
    const session = service(peer);
    return {
      receive: data =>
        data.length > 100 ? peer.reset() : session.receive(data),
    };
  };
  await network.serveHost(printer);

  await expect(
    printDocument(buildJob(), createPrintContext(network)),
  ).rejects.toMatchObject({ reason: 'connectionLost' });
});
