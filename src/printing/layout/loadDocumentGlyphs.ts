import type { TemplateBand, TemplateBody } from '../../models/printTemplate';
import {
  fillPlaceholders,
  resolveText,
  type FieldScope,
} from '../template/placeholders';
import { listDocumentBands } from '../template/readTemplate';
import type { FieldValues } from '../template/template';
import type { FontWeight } from './fontLibrary';
import type { LayoutContext } from './layoutContext';

/** Loads the glyphs of all text that `body` can print, so that layout itself is synchronous. */
export async function loadDocumentGlyphs(
  body: TemplateBody,
  rows: FieldValues[],
  context: LayoutContext,
): Promise<void> {
  const texts: Record<FontWeight, string[]> = { regular: [], bold: [] };

  function collectText(band: TemplateBand, scope: FieldScope) {
    for (const element of band.elements) {
      if (element.type === 'text') {
        texts[element.weight ?? 'regular'].push(resolveText(element, scope));
      } else if (element.type === 'barcode' || element.type === 'qrCode') {
        texts.regular.push(fillPlaceholders(element.value, scope));
      }
    }
  }

  listDocumentBands(body).forEach(band => collectText(band, context));
  const { detailRow } = body;
  if (detailRow) {
    rows.forEach(row => collectText(detailRow, { ...context, row }));
  }
  await context.fontLibrary.loadGlyphs(texts.regular.join(' '), 'regular');
  await context.fontLibrary.loadGlyphs(texts.bold.join(' '), 'bold');
}
