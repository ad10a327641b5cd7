import fc from 'fast-check';
import {
  buildOrderPrintDocument,
  THAI_TEXT,
} from '../../../test/printing/documents';
import { layoutWithFonts, listTexts } from '../../../test/printing/pages';
import {
  buildTemplate,
  buildTextElement,
} from '../../../test/printing/templates';
import type { TextElement } from '../../models/printTemplate';
import { LINE_HEIGHT_RATIO } from './layoutText';
import { getTextRuns, needsSystemFont } from './page';
import { MM_PER_POINT } from './units';

const LONG_NAME = 'Harbor Fittings and Hardware';

async function layoutCustomer(
  customer: string,
  changes: Partial<TextElement> = {},
  shrinkToFit = true,
) {
  const template = buildTemplate([buildTextElement(changes)], { shrinkToFit });
  const document = buildOrderPrintDocument({ fields: { customer } });
  return (await layoutWithFonts(template, document)).getPage(0);
}

test('text of any length stays inside its field', async () => {
  const anyText = fc.string({
    unit: fc.constantFrom(...'Wi1 ,\n鉸鏈，é'),
    maxLength: 500,
    size: 'max',
  });
  const anyField = fc.record({
    widthMm: fc.integer({ min: 12, max: 100 }),
    fontSizePt: fc.integer({ min: 4, max: 30 }),
    maxLines: fc.integer({ min: 1, max: 5 }),
    align: fc.constantFrom(...(['left', 'center', 'right'] as const)),
  });
  await fc.assert(
    fc.asyncProperty(
      anyText,
      anyField,
      fc.boolean(),
      async (text, field, shrinkToFit) => {
        const heightMm =
          field.maxLines * field.fontSizePt * MM_PER_POINT * LINE_HEIGHT_RATIO;

        const page = await layoutCustomer(text, field, shrinkToFit);

        const overflowingRuns = getTextRuns(page).filter(
          run =>
            run.xMm < -1e-6 ||
            run.xMm + run.widthMm > field.widthMm + 1e-6 ||
            run.yMm > heightMm,
        );
        expect(overflowingRuns.map(run => run.text)).toEqual([]);
      },
    ),
    { seed: 5, numRuns: 300 },
  );
});

test('over-wide text is shrunk and keeps every character', async () => {
  const [run] = getTextRuns(await layoutCustomer(LONG_NAME));

  expect(run.text).toBe(LONG_NAME);
  expect(run.fontSizeMm).toBeLessThan(12 * MM_PER_POINT);
});

test('text that fits keeps its size', async () => {
  const [run] = getTextRuns(await layoutCustomer('Harbor'));

  expect(run.fontSizeMm).toBe(12 * MM_PER_POINT);
});

test('without shrinkToFit, over-wide text ends in an ellipsis', async () => {
  const page = await layoutCustomer(LONG_NAME, {}, false);

  expect(listTexts(page)).toEqual([
    expect.stringMatching(/^Harbor Fittings.*…$/),
  ]);
});

test('Latin text wraps between words', async () => {
  const page = await layoutCustomer(LONG_NAME, { maxLines: 2 });

  expect(listTexts(page)).toEqual(['Harbor Fittings and', 'Hardware']);
});

test('a Chinese line does not start with punctuation', async () => {
  const page = await layoutCustomer('家中有事，請假', {
    widthMm: 18,
    maxLines: 3,
  });

  expect(listTexts(page)).toEqual(['家中有', '事，請假']);
});

test('a line feed starts a new line', async () => {
  const page = await layoutCustomer('One\r\nTwo', { maxLines: 2 });

  expect(listTexts(page)).toEqual(['One', 'Two']);
});

test('right-aligned text ends at the right edge of its field', async () => {
  const [run] = getTextRuns(await layoutCustomer('Harbor', { align: 'right' }));

  expect(run.xMm + run.widthMm).toBeCloseTo(40);
});

test('control characters in a value become spaces', async () => {
  expect(listTexts(await layoutCustomer('A\x1b@\x1dV\x00B'))).toEqual([
    'A @ V B',
  ]);
});

test('a placeholder inside a value stays literal', async () => {
  expect(listTexts(await layoutCustomer('{product}'))).toEqual(['{product}']);
});

test.each(['missing', 'constructor', 'row.line'])(
  'the missing field %s is empty',
  async name => {
    const page = await layoutCustomer('', { text: `[{${name}}]` });

    expect(listTexts(page)).toEqual(['[]']);
  },
);

test('a Chinese document uses textZhHant', async () => {
  const template = buildTemplate([buildTextElement({ textZhHant: '客戶' })]);

  const layout = await layoutWithFonts(
    template,
    buildOrderPrintDocument({ language: 'zh-Hant' }),
  );

  expect(listTexts(layout.getPage(0))).toEqual(['客戶']);
});

test('characters outside the bundled fonts are kept for a system font', async () => {
  const page = await layoutCustomer(`To ${THAI_TEXT}`);

  expect(listTexts(page)).toEqual(['To ', THAI_TEXT]);
  expect(needsSystemFont(page)).toBe(true);
});
