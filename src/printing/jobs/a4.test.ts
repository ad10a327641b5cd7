import { InMemoryNetwork } from '../../../dev/printerSimulator/inMemoryNetwork';
import { createA4Printer } from '../../../dev/printerSimulator/printers';
import {
  LPD_SETTINGS,
  PRINTER_SETTINGS,
} from '../../../test/printers/builders';
import {
  buildJob,
  createPrintContext,
  runUntilSettled,
} from '../../../test/printers/jobs';
import { decodeLatin1, toBytes } from '../bytes';
import { renderVectorPdf } from '../render/renderPdf';
import { IppJobState, IppOperation } from '../transports/ipp';
import { runPrintJob } from './runPrintJob';

const VECTOR_PDF = '%PDF-vector';
const IMAGE_PDF = '%PDF-image';
const RAW_SETTINGS = { transport: 'raw', port: 9100 };

// The renderers have their own tests. Here, each returns a marker of its kind.
jest.mock('../render/renderPdf', () => ({
  renderVectorPdf: jest.fn(async () => Buffer.from('%PDF-vector')),
  renderImagePdf: async () => Buffer.from('%PDF-image'),
}));

jest.useFakeTimers();

function printOn(printer, settings = {}, jobOverrides = {}) {
  const job = buildJob({ ...PRINTER_SETTINGS.a4, ...settings }, jobOverrides);
  return runUntilSettled(
    runPrintJob(job, createPrintContext(new InMemoryNetwork([printer]))),
  );
}

function describePrintouts(printer): string[] {
  return printer.printouts.map(({ kind, data, bitmap }) =>
    kind === 'bitmap'
      ? `${bitmap.widthDots}x${bitmap.heightDots}`
      : decodeLatin1(data),
  );
}

describe.each([
  ['IPP', {}],
  ['raw', RAW_SETTINGS],
  ['LPD', LPD_SETTINGS],
])('%s', (_name, settings) => {
  test('prints each copy as a vector PDF', async () => {
    const printer = createA4Printer();
    await printOn(printer, settings, { copyCount: 2 });
    expect(describePrintouts(printer)).toEqual([VECTOR_PDF, VECTOR_PDF]);
  });

  test('prints an image PDF when the vector PDF cannot be rendered', async () => {
    jest
      .mocked(renderVectorPdf)
      .mockRejectedValueOnce(new Error('Missing glyph'));
    const printer = createA4Printer();
    await printOn(printer, settings);
    expect(describePrintouts(printer)).toEqual([IMAGE_PDF]);
  });

  test('prints an image PDF when the printer is set to print as image', async () => {
    const printer = createA4Printer();
    await printOn(printer, { ...settings, printsAsImage: true });
    expect(describePrintouts(printer)).toEqual([IMAGE_PDF]);
  });
});

test('prints an image PDF when the printer refuses the vector PDF', async () => {
  const printer = createA4Printer({
    acceptsDocument: data => decodeLatin1(data) !== VECTOR_PDF,
  });
  await printOn(printer);
  expect(describePrintouts(printer)).toEqual([IMAGE_PDF]);
});

test('prints PWG Raster at a listed resolution when PDF is not listed', async () => {
  const printer = createA4Printer({
    documentFormats: ['image/pwg-raster'],
    pwgDpi: 360,
  });
  await printOn(printer);
  expect(describePrintouts(printer)).toEqual(['2976x4209']);
});

test('sends no document to a printer that lists neither format', async () => {
  const acceptsDocument = jest.fn();
  const printer = createA4Printer({
    documentFormats: ['application/octet-stream', 'image/urf'],
    acceptsDocument,
  });

  await expect(printOn(printer)).rejects.toMatchObject({
    reason: 'unsupportedFormat',
  });
  expect(acceptsDocument).not.toHaveBeenCalled();
});

test('sends one job a copy to a printer that cannot make copies', async () => {
  const printer = createA4Printer({ maxCopyCount: 1 });
  await printOn(printer, {}, { copyCount: 3 });
  expect(printer.printouts).toHaveLength(3);
});

test('a refused second copy does not repeat the first in another format', async () => {
  const acceptsDocument = jest
    .fn(() => true)
    .mockReturnValueOnce(true)
    .mockReturnValueOnce(false);
  const printer = createA4Printer({ maxCopyCount: 1, acceptsDocument });

  await expect(printOn(printer, {}, { copyCount: 2 })).rejects.toMatchObject({
    reason: 'unsupportedFormat',
  });
  expect(describePrintouts(printer)).toEqual([VECTOR_PDF]);
});

test('cancelling ends a job whose rendering never finishes', async () => {
  const controller = new AbortController();
  jest.mocked(renderVectorPdf).mockImplementationOnce(() => {
    setTimeout(() => controller.abort(), 100);
    return new Promise(() => {});
  });
  const context = createPrintContext(new InMemoryNetwork([createA4Printer()]), {
    signal: controller.signal,
  });

  const result = runPrintJob(buildJob(PRINTER_SETTINGS.a4), context);

  await expect(runUntilSettled(result)).rejects.toMatchObject({
    reason: 'cancelled',
  });
});

test('surrounds a raw PDF with the job commands', async () => {
  const printer = createA4Printer();
  const { template } = buildJob(PRINTER_SETTINGS.a4);
  template.commands = {
    ...template.commands,
    beforeJob: toBytes('@PJL\n'),
    afterJob: toBytes('\n@PJL EOJ'),
  };

  await printOn(printer, RAW_SETTINGS, { template });

  expect(describePrintouts(printer)).toEqual([`@PJL\n${VECTOR_PDF}\n@PJL EOJ`]);
});

test.each(['outOfPaper', 'coverOpen'])('reports %s', async fault => {
  const printer = createA4Printer();
  printer.update({ fault });
  await expect(printOn(printer)).rejects.toMatchObject({ reason: fault });
});

test.each([
  ['completed', 'printed'],
  ['processing', 'sent'],
  ['stopped', 'sent'],
])(
  'a job whose state stays %s is reported as %s',
  async (state, expectedOutcome) => {
    expect(
      await printOn(createA4Printer({ jobState: IppJobState[state] })),
    ).toBe(expectedOutcome);
  },
);

test('an aborted job fails and is not sent again in another format', async () => {
  const printer = createA4Printer({ jobState: IppJobState.aborted });
  await expect(printOn(printer)).rejects.toMatchObject({ reason: 'rejected' });
  expect(printer.printouts).toHaveLength(1);
});

test('a wrong IPP path is rejected', async () => {
  await expect(
    printOn(createA4Printer(), { ippPath: '/missing' }),
  ).rejects.toMatchObject({ reason: 'rejected' });
});

test('cancelling an accepted job sends Cancel-Job', async () => {
  const network = new InMemoryNetwork([
    createA4Printer({ jobState: IppJobState.processing }),
  ]);
  const controller = new AbortController();
  const operations = [];
  network.onPacket = ({ data }) => {
    operations.push(decodeLatin1(data).split('\r\n\r\n')[1]?.charCodeAt(3));
    if (operations.includes(IppOperation.getJobAttributes)) {
      controller.abort();
    }
  };

  const result = runPrintJob(
    buildJob(PRINTER_SETTINGS.a4),
    createPrintContext(network, { signal: controller.signal }),
  );
  await expect(runUntilSettled(result)).rejects.toMatchObject({
    reason: 'cancelled',
  });
  await jest.runAllTimersAsync();

  expect(operations.at(-1)).toBe(IppOperation.cancelJob);
});
