import { InMemoryNetwork } from '../../dev/printerSimulator/inMemoryNetwork';
import { createDotMatrixPrinter } from '../../dev/printerSimulator/printers';
import { isDotBlack, PRINTER_SETTINGS } from '../../test/printers/builders';
import {
  buildJob,
  createPrintContext,
  runUntilSettled,
} from '../../test/printers/jobs';
import { buildOrderPrintDocument } from '../../test/printing/documents';
import { createTestFontLibrary } from '../../test/printing/fonts';
import {
  DEFAULT_TEMPLATE_KEYS,
  readDefaultTemplate,
} from '../../test/printing/templates';
import { runPrintJob } from './jobs/runPrintJob';
import { layoutDocument } from './layout/layoutDocument';
import { getTextRuns } from './layout/page';
import { buildTestPage } from './testPage';

const TEXT = {
  title: 'Test page',
  detailLines: ['Desk {pageNumber}'],
  language: 'en',
} as const;
const FORM_LENGTH_DOTS = 990;

jest.useFakeTimers();

/** Returns the pages as the simulated dot-matrix printer decoded them from ESC/P. */
async function printOnReportPaper(offsets, overrides) {
  const printer = createDotMatrixPrinter();
  const job = buildJob(
    { ...PRINTER_SETTINGS.dotMatrix, ...offsets },
    overrides,
  );
  await runUntilSettled(
    runPrintJob(job, createPrintContext(new InMemoryNetwork([printer]))),
  );
  return printer.printouts.map(({ bitmap }) => bitmap);
}

function printReportTestPage(offsets) {
  return printOnReportPaper(
    offsets,
    buildTestPage(readDefaultTemplate('orderReport'), TEXT),
  );
}

/** The frame is the outermost rows and columns that are black for over half of the page. */
function findFrame(bitmap) {
  const xs = [...Array(bitmap.widthDots).keys()];
  const ys = [...Array(bitmap.heightDots).keys()];
  const columns = xs.filter(
    x => ys.filter(y => isDotBlack(bitmap, x, y)).length > ys.length / 2,
  );
  const rows = ys.filter(
    y => xs.filter(x => isDotBlack(bitmap, x, y)).length > xs.length / 2,
  );
  return {
    left: columns[0],
    right: columns.at(-1),
    top: rows[0],
    bottom: rows.at(-1),
  };
}

async function layoutTestPage(templateKey) {
  const { template, document } = buildTestPage(
    readDefaultTemplate(templateKey),
    TEXT,
  );
  return layoutDocument(template, document, {
    fontLibrary: createTestFontLibrary(),
  });
}

test.each([
  { offsetXmm: 0, offsetYmm: 0 },
  { offsetXmm: 0.7, offsetYmm: -1.3 },
])(
  'the report-paper frame is on the same dots as a document frame with %j',
  async offsets => {
    const [testPage] = await printReportTestPage(offsets);
    const [documentPage] = await printOnReportPaper(offsets, {});
    expect(findFrame(testPage)).toEqual(findFrame(documentPage));
  },
);

test('offsets move the frame by their distance in dots', async () => {
  const frame = findFrame((await printReportTestPage({}))[0]);
  const [movedPage] = await printReportTestPage({
    offsetXmm: 0.847,
    offsetYmm: 2.54,
  });

  expect(findFrame(movedPage)).toEqual({
    left: frame.left + 6,
    right: frame.right + 6,
    top: frame.top + 18,
    bottom: frame.bottom + 18,
  });
});

function printLongOrder() {
  return printOnReportPaper(
    {},
    { document: buildOrderPrintDocument({ rowCount: 30 }) },
  );
}

test('each page feeds exactly one form', async () => {
  const heightsDots = (await printLongOrder()).map(page => page.heightDots);
  expect(new Set(heightsDots)).toEqual(new Set([FORM_LENGTH_DOTS]));
});

test('page 3 starts where page 1 did', async () => {
  const pages = await printLongOrder();
  expect(findFrame(pages[2])).toEqual(findFrame(pages[0]));
});

test.each(DEFAULT_TEMPLATE_KEYS)(
  'the test page for %s is one page',
  async templateKey => {
    expect((await layoutTestPage(templateKey)).pageCount).toBe(1);
  },
);

test('a ruler label is centered on its distance from the paper edge', async () => {
  const label = getTextRuns((await layoutTestPage('orderA4')).getPage(0)).find(
    run => run.text === '100',
  );
  expect(label.xMm + label.widthMm / 2).toBeCloseTo(100);
});

test('braces in a printer name are printed literally', async () => {
  const runs = getTextRuns((await layoutTestPage('orderA4')).getPage(0));
  expect(runs.map(run => run.text)).toContain('Desk {pageNumber}');
});
