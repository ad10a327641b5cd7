import fc from 'fast-check';
import {
  buildOrderPrintDocument,
  TEST_LOGO,
} from '../../../test/printing/documents';
import {
  layoutWithFonts,
  listPages,
  listTexts,
} from '../../../test/printing/pages';
import {
  buildTemplate,
  DEFAULT_TEMPLATE_KEYS,
  readDefaultTemplate,
} from '../../../test/printing/templates';
import { getTextRuns, type Page } from './page';
import { MAX_PAGE_COUNT, PageLimitError } from './paginate';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 40 };
const orderA4 = readDefaultTemplate('orderA4');

const anyDetailTemplate = fc
  .constantFrom(...(['orderA4', 'orderReceipt80', 'orderReport'] as const))
  .map(readDefaultTemplate);

/** Returns a document whose rows have the quantities `#0`, `#1` and so on. */
function buildNumberedDocument(rowCount: number) {
  const document = buildOrderPrintDocument({ rowCount });
  const rows = document.rows.map((row, index) => ({
    ...row,
    qty: `#${index}`,
  }));
  return { ...document, rows };
}

function listRowMarkers(page: Page): string[] {
  return listTexts(page).filter(text => /^#\d+$/.test(text));
}

test('every detail row appears exactly once, in order', async () => {
  await fc.assert(
    fc.asyncProperty(
      anyDetailTemplate,
      fc.integer({ min: 0, max: 99 }),
      fc.integer({ min: 1, max: 120 }),
      async (template, rowCount, detailRowsPerPage) => {
        const document = buildNumberedDocument(rowCount);

        const layout = await layoutWithFonts(
          { ...template, detailRowsPerPage },
          document,
        );

        expect(listPages(layout).flatMap(listRowMarkers)).toEqual(
          document.rows.map(row => row.qty),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('an offset moves every primitive by that amount', async () => {
  const anyOffsetMm = fc
    .integer({ min: -200, max: 200 })
    .map(tenths => tenths / 10);
  const document = { ...buildOrderPrintDocument(), logo: TEST_LOGO };
  await fc.assert(
    fc.asyncProperty(
      anyDetailTemplate,
      anyOffsetMm,
      anyOffsetMm,
      async (template, offsetXmm, offsetYmm) => {
        const original = await layoutWithFonts(template, document);
        const moved = await layoutWithFonts(template, document, {
          offsetXmm,
          offsetYmm,
        });

        expect(
          moved.getPage(0).primitives.map(({ xMm, yMm }) => [xMm, yMm]),
        ).toEqual(
          original
            .getPage(0)
            .primitives.map(({ xMm, yMm }) => [
              expect.closeTo(xMm + offsetXmm, 6),
              expect.closeTo(yMm + offsetYmm, 6),
            ]),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('a continuous page grows by its Y offset', async () => {
  const template = readDefaultTemplate('orderReceipt80');
  const document = buildOrderPrintDocument();
  const original = await layoutWithFonts(template, document);

  const moved = await layoutWithFonts(template, document, { offsetYmm: 20 });

  expect(moved.getPage(0).heightMm).toBeCloseTo(
    original.getPage(0).heightMm + 20,
  );
});

test('details split after detailRowsPerPage rows', async () => {
  const layout = await layoutWithFonts(
    { ...orderA4, detailRowsPerPage: 4 },
    buildNumberedDocument(10),
  );

  expect(listPages(layout).map(page => listRowMarkers(page).length)).toEqual([
    4, 4, 2,
  ]);
});

test('rows that would reach the footer move to the next page', async () => {
  const template = { ...orderA4, detailRowsPerPage: 500 };

  const page = (
    await layoutWithFonts(template, buildNumberedDocument(60))
  ).getPage(0);

  const runs = getTextRuns(page);
  const lastRow = runs.find(run => run.text === listRowMarkers(page).at(-1));
  const footer = runs.find(run => run.text.startsWith('Page 1 of'));
  expect(lastRow!.yMm).toBeLessThan(footer!.yMm - footer!.fontSizeMm);
});

test('each page repeats the header', async () => {
  const layout = await layoutWithFonts(orderA4, buildNumberedDocument(20));

  expect(
    listPages(layout).map(page => listTexts(page).includes('Harbor Fittings')),
  ).toEqual([true, true]);
});

test('each page shows its number and the page count', async () => {
  const layout = await layoutWithFonts(orderA4, buildNumberedDocument(20));

  expect(
    listPages(layout)
      .flatMap(listTexts)
      .filter(text => text.startsWith('Page')),
  ).toEqual(['Page 1 of 2', 'Page 2 of 2']);
});

test('the summary is on the last page only', async () => {
  const layout = await layoutWithFonts(orderA4, buildNumberedDocument(20));

  expect(
    listPages(layout).map(page => listTexts(page).includes('Total scheduled')),
  ).toEqual([false, true]);
});

test('a document without rows shows the noDetails bands', async () => {
  const layout = await layoutWithFonts(orderA4, buildNumberedDocument(0));

  expect(listTexts(layout.getPage(0))).toContain('No jobs scheduled yet.');
});

test('a band is omitted when its visibleIf field is empty', async () => {
  const document = buildOrderPrintDocument({ fields: { scheduledQty: '' } });

  const layout = await layoutWithFonts(orderA4, document);

  expect(listTexts(layout.getPage(0))).not.toContain('Total scheduled');
});

test('a template without a detail row gives one page for any number of rows', async () => {
  const layout = await layoutWithFonts(
    readDefaultTemplate('orderLabel'),
    buildNumberedDocument(30),
  );

  expect(layout.pageCount).toBe(1);
});

test('continuous paper grows by the height of each row', async () => {
  const receipt = readDefaultTemplate('orderReceipt80');

  const shorter = await layoutWithFonts(receipt, buildNumberedDocument(1));
  const longer = await layoutWithFonts(receipt, buildNumberedDocument(11));

  expect(longer.getPage(0).heightMm - shorter.getPage(0).heightMm).toBeCloseTo(
    10 * receipt.body.detailRow!.heightMm,
  );
});

test('an empty page of continuous paper still has a length', async () => {
  const template = buildTemplate([], { paperHeightMm: null });

  const layout = await layoutWithFonts(template, buildNumberedDocument(0));

  expect(layout.getPage(0).heightMm).toBe(10);
});

test('a document past the page limit is refused', async () => {
  const layout = layoutWithFonts(
    { ...orderA4, detailRowsPerPage: 1 },
    buildNumberedDocument(MAX_PAGE_COUNT + 1),
  );

  await expect(layout).rejects.toThrow(PageLimitError);
});

test.each(DEFAULT_TEMPLATE_KEYS)(
  '%s keeps 500-character values inside its margins',
  async key => {
    const template = readDefaultTemplate(key);
    const { margins } = template.body;
    const placeholders = JSON.stringify(template.body).matchAll(
      /\{(?:row\.)?(\w+)\}/g,
    );
    const fields = Object.fromEntries(
      [...placeholders].map(([, name]) => [name, 'Wide 寬'.repeat(84)]),
    );

    const layout = await layoutWithFonts(template, {
      ...buildOrderPrintDocument(),
      fields,
      rows: [fields, fields],
      logo: TEST_LOGO,
    });

    const overflowingRuns = listPages(layout).flatMap(page =>
      getTextRuns(page).filter(
        run =>
          run.xMm < margins.leftMm - 0.01 ||
          run.xMm + run.widthMm > page.widthMm - margins.rightMm + 0.01 ||
          run.yMm > page.heightMm - margins.bottomMm,
      ),
    );
    expect(overflowingRuns.map(run => run.text)).toEqual([]);
  },
);
