import type { TemplateBody } from '../../models/printTemplate';
import type {
  FieldValues,
  PrintDocument,
  Template,
} from '../template/template';
import type { FontLibrary } from './fontLibrary';
import {
  layoutBand,
  measureBands,
  sumHeights,
  type MeasuredBand,
} from './layoutBand';
import type { LayoutContext } from './layoutContext';
import { layoutFrame } from './layoutShapes';
import { loadDocumentGlyphs } from './loadDocumentGlyphs';
import {
  translatePrimitives,
  type DocumentLayout,
  type Page,
  type Primitive,
} from './page';
import { MAX_PAGE_COUNT, paginate } from './paginate';

/** The resolution that the preview and PDFs are laid out for. */
export const DEFAULT_DPI = 300;
const MIN_CONTINUOUS_PAGE_HEIGHT_MM = 10;
const MAX_CONTINUOUS_PAGE_HEIGHT_MM = 1000;

export type LayoutOptions = {
  fontLibrary: FontLibrary;
  /** Barcode and QR modules are a whole number of dots at this resolution. */
  dpi?: number;
  offsetXmm?: number;
  offsetYmm?: number;
};

/** Throws PageLimitError when the document needs more than MAX_PAGE_COUNT pages. */
export async function layoutDocument(
  template: Template,
  document: PrintDocument,
  options: LayoutOptions,
): Promise<DocumentLayout> {
  const { body, paperWidthMm, paperHeightMm } = template;
  const { dpi = DEFAULT_DPI, offsetXmm = 0, offsetYmm = 0 } = options;
  const { margins } = body;

  function createContext(pageNumber: number, pageCount: number): LayoutContext {
    return {
      fontLibrary: options.fontLibrary,
      shrinkToFit: template.shrinkToFit,
      dpi,
      logo: document.logo,
      language: document.language,
      fields: {
        ...document.fields,
        pageNumber: String(pageNumber),
        pageCount: String(pageCount),
      },
    };
  }

  // The page count is unknown until the bands are measured, so measure with the widest numbers.
  const measureContext = createContext(MAX_PAGE_COUNT, MAX_PAGE_COUNT);
  await loadDocumentGlyphs(body, document.rows, measureContext);
  const header = measureBands(body.header, measureContext);
  const footer = measureBands(body.footer, measureContext);
  const fixedHeightMm =
    margins.topMm + sumHeights([...header, ...footer]) + margins.bottomMm;
  const pages = paginate(
    measureDetails(body, document.rows, measureContext),
    (paperHeightMm ?? MAX_CONTINUOUS_PAGE_HEIGHT_MM) - fixedHeightMm,
    template.detailRowsPerPage,
  );

  function getPage(index: number): Page {
    const context = createContext(index + 1, pages.length);
    const heightMm =
      paperHeightMm ??
      Math.max(
        MIN_CONTINUOUS_PAGE_HEIGHT_MM,
        fixedHeightMm + sumHeights(pages[index]),
      );
    const content = {
      xMm: margins.leftMm + offsetXmm,
      yMm: margins.topMm + offsetYmm,
      widthMm: paperWidthMm - margins.leftMm - margins.rightMm,
      heightMm: heightMm - margins.topMm - margins.bottomMm,
    };
    const footerYMm = content.yMm + content.heightMm - sumHeights(footer);
    const topBands = [...header, ...pages[index]];
    return {
      widthMm: paperWidthMm,
      // A continuous page grows with the offset, so that the cut follows the last band.
      heightMm: paperHeightMm ?? heightMm + Math.max(0, offsetYmm),
      primitives: [
        ...stackBands(topBands, content.xMm, content.yMm, context),
        ...stackBands(footer, content.xMm, footerYMm, context),
        ...(body.frameThicknessMm
          ? layoutFrame({ ...content, thicknessMm: body.frameThicknessMm }, dpi)
          : []),
      ],
    };
  }

  return { pageCount: pages.length, getPage };
}

/** Measures everything between the header and the footer. */
function measureDetails(
  { detailRow, noDetails, summary }: TemplateBody,
  rows: FieldValues[],
  context: LayoutContext,
): MeasuredBand[] {
  const rowBands = detailRow
    ? rows.flatMap(row => measureBands([detailRow], { ...context, row }))
    : [];
  return [
    ...(rowBands.length > 0 ? rowBands : measureBands(noDetails, context)),
    ...measureBands(summary, context),
  ];
}

function stackBands(
  bands: MeasuredBand[],
  xMm: number,
  topMm: number,
  context: LayoutContext,
): Primitive[] {
  let yMm = topMm;
  return bands.flatMap(band => {
    const primitives = translatePrimitives(layoutBand(band, context), xMm, yMm);
    yMm += band.heightMm;
    return primitives;
  });
}
