import { readFileSync } from 'node:fs';
import path from 'node:path';
import defaultTemplates from '../server/src/shiftline/print_templates/defaults/index.json';
import type { FontLoader } from '../src/device/fontLoader';
import type {
  Logo,
  PrintTemplate,
  TemplateElement,
  TextElement,
} from '../src/models/printTemplate';
import { createFontLibrary } from '../src/printing/layout/fontLibrary';
import {
  layoutDocument,
  type LayoutOptions,
} from '../src/printing/layout/layoutDocument';
import {
  getTextRuns,
  type DocumentLayout,
  type Page,
} from '../src/printing/layout/page';
import type { DotGrid } from '../src/printing/render/alignPageToDots';
import type { RgbaImage } from '../src/printing/render/bitmap';
import { rasterizePage } from '../src/printing/render/rasterizePage';
import { readTemplate } from '../src/printing/template/readTemplate';
import type {
  FieldValues,
  PrintDocument,
  Template,
} from '../src/printing/template/template';

const FONT_DIRECTORY = 'src/assets/fonts';
const DEFAULTS_DIRECTORY = 'server/src/shiftline/print_templates/defaults';

export type DefaultTemplateKey = keyof typeof defaultTemplates;

export const DEFAULT_TEMPLATE_KEYS = Object.keys(
  defaultTemplates,
) as DefaultTemplateKey[];

export const fileFontLoader: FontLoader = {
  loadFont: async name =>
    new Uint8Array(readFileSync(path.join(FONT_DIRECTORY, `${name}.ttf`))),
};

export function createTestFontLibrary() {
  return createFontLibrary(fileFontLoader);
}

/** Returns one of the server's default templates as the API sends it. */
export function readDefaultTemplateRecord(
  key: DefaultTemplateKey,
): PrintTemplate {
  const { bodyFile, ...settings } = defaultTemplates[key];
  return {
    ...settings,
    id: key,
    body: readFileSync(path.join(DEFAULTS_DIRECTORY, bodyFile), 'utf8'),
    commandBytes: {
      beforeJob: [],
      beforePage: [],
      afterPage: [],
      afterJob: [] as number[],
    },
  } as PrintTemplate;
}

export function readDefaultTemplate(key: DefaultTemplateKey): Template {
  return readTemplate(readDefaultTemplateRecord(key));
}

type OrderDocumentOptions = {
  rowCount?: number;
  fields?: FieldValues;
  rowFields?: FieldValues;
  language?: PrintDocument['language'];
};

export function buildOrderPrintDocument({
  rowCount = 3,
  fields,
  rowFields,
  language = 'en',
}: OrderDocumentOptions = {}): PrintDocument {
  return {
    title: 'MO-2027-0042',
    language,
    fields: {
      companyName: 'Northgate Metalworks',
      printedAt: '11 Jan 2027 09:30',
      printedBy: 'Priya Nair',
      number: 'MO-2027-0042',
      customer: 'Harbor Fittings',
      product: 'Hinge bracket 40 mm',
      qty: '1,200',
      doneQty: '450',
      remainingQty: '750',
      scheduledQty: '1,200',
      dueDate: '22 Jan 2027',
      status: 'In production',
      link: 'shiftline://orders/0b9d6c1e-52f4-4f0a-9a57-3c1d2e8b7f60',
      ...fields,
    },
    rows: Array.from({ length: rowCount }, (_, index) => ({
      number: String(index + 1),
      line: `Line ${'ABC'[index % 3]}`,
      start: `${(index % 28) + 1} Jan 08:00`,
      end: `${(index % 28) + 1} Jan 12:00`,
      qty: String(400 + index),
      status: 'Planned',
      ...rowFields,
    })),
  };
}

const fontLibrary = createTestFontLibrary();

/** Lays a document out with fonts that are loaded once for each test file. */
export function layoutWithFonts(
  template: Template,
  document: PrintDocument,
  options: Omit<LayoutOptions, 'fontLibrary'> = {},
): Promise<DocumentLayout> {
  return layoutDocument(template, document, { fontLibrary, ...options });
}

/** Rasterises a page into the pixel format of a decoded capture. */
export function rasterizeToRgba(page: Page, grid: DotGrid): RgbaImage {
  const { width, height, bytesPerRow, data } = rasterizePage(page, grid);
  const pixels = new Uint32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      pixels[y * width + x] = 0xff000000 + data[y * bytesPerRow + x] * 0x010101;
    }
  }
  return { width, height, data: new Uint8Array(pixels.buffer) };
}

export function listPages(layout: DocumentLayout): Page[] {
  return Array.from({ length: layout.pageCount }, (_, index) =>
    layout.getPage(index),
  );
}

export function listTexts(page: Page): string[] {
  return getTextRuns(page).map(run => run.text);
}

/** Returns a template on 100 × 100 mm paper, without margins, that holds only `elements`. */
export function buildTemplate(
  elements: TemplateElement[],
  settings: Partial<Template> = {},
): Template {
  return {
    ...readDefaultTemplate('orderLabel'),
    paperHeightMm: 100,
    body: {
      formatVersion: 1,
      margins: { topMm: 0, rightMm: 0, bottomMm: 0, leftMm: 0 },
      header: [{ heightMm: 0, elements }],
      detailRow: null,
      noDetails: [],
      summary: [],
      footer: [],
    },
    ...settings,
  };
}

export function buildTextElement(
  changes: Partial<TextElement> = {},
): TextElement {
  return {
    type: 'text',
    xMm: 0,
    yMm: 0,
    widthMm: 40,
    text: '{customer}',
    fontSizePt: 12,
    ...changes,
  };
}

export const CHINESE_ORDER: OrderDocumentOptions = {
  language: 'zh-Hant',
  fields: {
    companyName: '北門精密金屬股份有限公司',
    customer: '港灣五金有限公司',
    product: '不鏽鋼鉸鏈支架 40 mm',
    status: '生產中',
  },
  rowFields: { line: '一號產線', status: '已排程' },
};

/** Thai is in neither bundled font. */
export const THAI_TEXT = 'สวัสดี';

/** 2 × 1 pixels: black, then white. */
export const TEST_LOGO: Logo = {
  widthPx: 2,
  heightPx: 1,
  pngBase64:
    'iVBORw0KGgoAAAANSUhEUgAAAAIAAAABAQMAAADO7O3JAAAABlBMVEX///8AAABVwtN+AAAACklEQVR42mNoAAAAggCB2kUIOwAAAABJRU5ErkJggg==',
};
