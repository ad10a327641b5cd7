import type {
  PrintTemplate,
  TemplateBand,
  TemplateBody,
  TemplateElement,
} from '../../models/printTemplate';
import type { Template } from './template';

const SUPPORTED_FORMAT_VERSION = 1;
const SUPPORTED_ELEMENT_TYPES: TemplateElement['type'][] = [
  'text',
  'line',
  'rectangle',
  'frame',
  'barcode',
  'qrCode',
  'logo',
];

/** Returns the bands that are not repeated for each detail row. */
export function listDocumentBands(body: TemplateBody): TemplateBand[] {
  return [...body.header, ...body.noDetails, ...body.summary, ...body.footer];
}

/**
 * Parses a synchronised template. The server has validated it, so this checks only what a newer
 * server or a damaged cache can break, and throws when this build cannot lay the template out.
 */
export function readTemplate(record: PrintTemplate): Template {
  const { beforeJob, beforePage, afterPage, afterJob } = record.commandBytes;
  return {
    ...record,
    body: parseBody(record.body),
    commands: {
      beforeJob: Uint8Array.from(beforeJob),
      beforePage: Uint8Array.from(beforePage),
      afterPage: Uint8Array.from(afterPage),
      afterJob: Uint8Array.from(afterJob),
    },
  };
}

function parseBody(json: string): TemplateBody {
  const body: TemplateBody = JSON.parse(json);
  if (body.formatVersion !== SUPPORTED_FORMAT_VERSION) {
    throw new Error(
      `formatVersion is ${body.formatVersion}; expected ${SUPPORTED_FORMAT_VERSION}`,
    );
  }
  const unsupportedElement = listDocumentBands(body)
    .concat(body.detailRow ?? [])
    .flatMap(band => band.elements)
    .find(element => !SUPPORTED_ELEMENT_TYPES.includes(element.type));
  if (unsupportedElement) {
    throw new Error(`element type "${unsupportedElement.type}" is unsupported`);
  }
  return body;
}
