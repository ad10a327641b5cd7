import { InMemoryNetwork } from '../../../dev/printerSimulator/inMemoryNetwork';
import {
  createDotMatrixPrinter,
  createEpsonReceiptPrinter,
  createLabelPrinter,
  createStarReceiptPrinter,
} from '../../../dev/printerSimulator/printers';
import {
  LPD_SETTINGS,
  PRINTER_SETTINGS,
} from '../../../test/printers/builders';
import {
  buildJob,
  createPrintContext,
  getPrintoutKinds,
  runUntilSettled,
} from '../../../test/printers/jobs';
import { buildOrderPrintDocument } from '../../../test/printing/documents';
import { decodeLatin1, toBytes } from '../bytes';
import { renderRasterJob } from './renderJob';
import { runPrintJob } from './runPrintJob';

const STAR_IP = '192.0.2.22';

const PRINTERS_WITH_STATUS = [
  ['ESC/POS raster', createEpsonReceiptPrinter, {}],
  [
    'ESC/POS column',
    createEpsonReceiptPrinter,
    { commandLanguage: 'escPosColumn' },
  ],
  [
    'StarPRNT',
    createStarReceiptPrinter,
    { ip: STAR_IP, commandLanguage: 'starPrnt' },
  ],
  [
    'Star Graphic',
    createStarReceiptPrinter,
    { ip: STAR_IP, commandLanguage: 'starGraphic' },
  ],
  ['EZPL', createLabelPrinter, PRINTER_SETTINGS.label],
];

const PRINTERS_WITHOUT_STATUS = [
  ['ESC/P over raw', createDotMatrixPrinter, PRINTER_SETTINGS.dotMatrix],
  [
    'ESC/P over LPD',
    createDotMatrixPrinter,
    { ...PRINTER_SETTINGS.dotMatrix, ...LPD_SETTINGS },
  ],
  [
    'EZPL over LPD',
    createLabelPrinter,
    { ...PRINTER_SETTINGS.label, ...LPD_SETTINGS },
  ],
];

jest.useFakeTimers();

function printOn(printer, job, overrides = {}) {
  return runUntilSettled(
    runPrintJob(
      job,
      createPrintContext(new InMemoryNetwork([printer]), overrides),
    ),
  );
}

describe.each(PRINTERS_WITH_STATUS)('%s', (_name, createPrinter, settings) => {
  test('is confirmed as printed', async () => {
    expect(await printOn(createPrinter(), buildJob(settings))).toBe('printed');
  });

  test.each(['outOfPaper', 'coverOpen'])(
    'reports %s before it sends the job',
    async fault => {
      const printer = createPrinter();
      printer.update({ fault });
      const onProgress = jest.fn();

      await expect(
        printOn(printer, buildJob(settings), { onProgress }),
      ).rejects.toMatchObject({ reason: fault });
      expect(onProgress).not.toHaveBeenCalledWith(
        expect.objectContaining({ stage: 'sending' }),
      );
    },
  );
});

test.each(PRINTERS_WITHOUT_STATUS)(
  '%s is only reported as sent',
  async (_name, createPrinter, settings) => {
    expect(await printOn(createPrinter(), buildJob(settings))).toBe('sent');
  },
);

test.each([...PRINTERS_WITH_STATUS, ...PRINTERS_WITHOUT_STATUS])(
  '%s prints each copy and no text',
  async (_name, createPrinter, settings) => {
    const printer = createPrinter();
    await printOn(printer, buildJob(settings, { copyCount: 2 }));
    expect(getPrintoutKinds(printer)).toEqual(['bitmap', 'bitmap']);
  },
);

test.each([
  ['ESC/POS', createEpsonReceiptPrinter, {}, '\x1dv0\x00\x48\x00\x20\x00'],
  [
    'StarPRNT',
    createStarReceiptPrinter,
    { ip: STAR_IP, commandLanguage: 'starPrnt' },
    '\x1b\x1dS\x01\x48\x00\x20\x00\x00',
  ],
  [
    'ESC/P',
    createDotMatrixPrinter,
    PRINTER_SETTINGS.dotMatrix,
    '\x1b*\x27\xa0\x05',
  ],
])(
  '%s prints no text after a job that was interrupted inside an image',
  async (_name, createPrinter, settings, imageHeader) => {
    const printer = createPrinter();
    const session = printer.tcpServices[9100]({ send: () => {} });
    session.receive(toBytes(imageHeader));
    printer.tcpServices[9100] = () => session;

    await printOn(printer, buildJob(settings));

    expect(getPrintoutKinds(printer)).toEqual(['bitmap']);
  },
);

test('a printer command in the document stays text in the image', async () => {
  const printer = createLabelPrinter();
  const document = buildOrderPrintDocument({
    fields: { customer: '\r^P9\rE\r\x1b@' },
  });

  await printOn(printer, buildJob(PRINTER_SETTINGS.label, { document }));

  expect(getPrintoutKinds(printer)).toEqual(['bitmap']);
});

test('custom commands surround the job and each page', async () => {
  const job = buildJob({}, { copyCount: 2 });
  job.template.commands = {
    beforeJob: toBytes('['),
    beforePage: toBytes('('),
    afterPage: toBytes(')'),
    afterJob: toBytes(']'),
  };
  const language = {
    encodeJobStart: () => toBytes('start'),
    encodePage: () => toBytes('page'),
  };

  const chunks = await runUntilSettled(
    renderRasterJob(job, language, createPrintContext(null)),
  );

  expect(chunks.map(decodeLatin1).join('')).toBe('start[(page)(page)]');
});

test('cancelling during rendering sends nothing', async () => {
  const printer = createEpsonReceiptPrinter();
  const controller = new AbortController();

  const result = printOn(printer, buildJob(), {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toMatchObject({ reason: 'cancelled' });
  expect(printer.printouts).toEqual([]);
});
