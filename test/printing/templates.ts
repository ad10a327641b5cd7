import { readFileSync } from 'node:fs';
import path from 'node:path';
import defaultTemplates from '../../server/src/shiftline/print_templates/defaults/index.json';
import type {
  PrintTemplate,
  TemplateElement,
  TextElement,
} from '../../src/models/printTemplate';
import { readTemplate } from '../../src/printing/template/readTemplate';
import type { Template } from '../../src/printing/template/template';

const DEFAULTS_DIRECTORY = 'server/src/shiftline/print_templates/defaults';

export type DefaultTemplateKey = keyof typeof defaultTemplates;

export const DEFAULT_TEMPLATE_KEYS = Object.keys(
  defaultTemplates,
) as DefaultTemplateKey[];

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
