import {
  beginText,
  endText,
  fill,
  moveText,
  PDFContentStream,
  PDFHexString,
  rectangle,
  setFillingGrayscaleColor,
  setFontAndSize,
  showText,
  drawImage,
  degrees,
  type PDFDocument,
  type PDFFont,
  type PDFImage,
  type PDFName,
  type PDFOperator,
  type PDFPage,
} from '@cantoo/pdf-lib';
import type { Logo } from '../../models/printTemplate';
import type { Glyph, PrintFont } from '../layout/fontLibrary';
import type {
  DocumentLayout,
  Page,
  PageImage,
  Rectangle,
  TextRun,
} from '../layout/page';
import { MM_PER_POINT } from '../layout/units';
import { writePdf } from './writePdf';

/** No substitution may change a glyph, because layout measured the unshaped ones. */
const DISABLED_FEATURES = {
  liga: false,
  kern: false,
  locl: false,
  calt: false,
  ccmp: false,
};

/** What has been embedded in one PDF so far. */
type Resources = {
  fonts: Map<PrintFont, PDFFont>;
  glyphCodes: Map<Glyph, string>;
  images: Map<Logo, PDFImage>;
};

export function writeVectorPdf(
  layout: DocumentLayout,
  title: string,
): Promise<Uint8Array> {
  const resources: Resources = {
    fonts: new Map(),
    glyphCodes: new Map(),
    images: new Map(),
  };
  return writePdf(layout, title, (page, pdfPage) =>
    drawPage(page, pdfPage, resources),
  );
}

async function drawPage(page: Page, pdfPage: PDFPage, resources: Resources) {
  const fontKeys = new Map<PDFFont, PDFName>();
  const operators: PDFOperator[] = [];

  for (const primitive of page.primitives) {
    if (primitive.kind === 'rectangle') {
      operators.push(...drawRectangle(primitive, page));
    } else if (primitive.kind === 'image') {
      const image = await embedLogo(pdfPage.doc, primitive.logo, resources);
      const key = pdfPage.node.newXObject('Image', image.ref);
      operators.push(...drawLogo(primitive, key, page));
    } else {
      const font = await embedFont(pdfPage.doc, primitive, resources);
      const key =
        fontKeys.get(font) ?? pdfPage.node.newFontDictionary('Font', font.ref);
      fontKeys.set(font, key);
      const codes = encodeGlyphs(primitive.glyphs, font, resources);
      operators.push(...drawText(primitive, key, codes, page));
    }
  }

  // Serialised now, so that the PDF keeps each page's bytes and not its operator objects.
  const { context } = pdfPage.doc;
  const content = PDFContentStream.of(context.obj({}), operators, false);
  pdfPage.node.addContentStream(
    context.register(context.stream(content.getUnencodedContents())),
  );
}

function convertToPoints(lengthMm: number): number {
  return Math.round((lengthMm / MM_PER_POINT) * 1000) / 1000;
}

/** PDF coordinates start at the bottom-left corner. */
function convertBounds(bounds: Rectangle | PageImage, page: Page) {
  return {
    x: convertToPoints(bounds.xMm),
    y: convertToPoints(page.heightMm - bounds.yMm - bounds.heightMm),
    width: convertToPoints(bounds.widthMm),
    height: convertToPoints(bounds.heightMm),
  };
}

function drawRectangle(primitive: Rectangle, page: Page): PDFOperator[] {
  const { x, y, width, height } = convertBounds(primitive, page);
  return [
    setFillingGrayscaleColor(primitive.gray / 255),
    rectangle(x, y, width, height),
    fill(),
  ];
}

function drawLogo(image: PageImage, key: PDFName, page: Page): PDFOperator[] {
  return drawImage(key, {
    ...convertBounds(image, page),
    rotate: degrees(0),
    xSkew: degrees(0),
    ySkew: degrees(0),
  });
}

function drawText(
  run: TextRun,
  fontKey: PDFName,
  codes: PDFHexString,
  page: Page,
): PDFOperator[] {
  return [
    setFillingGrayscaleColor(run.gray / 255),
    beginText(),
    setFontAndSize(fontKey, convertToPoints(run.fontSizeMm)),
    moveText(
      convertToPoints(run.xMm),
      convertToPoints(page.heightMm - run.yMm),
    ),
    showText(codes),
    endText(),
  ];
}

async function embedLogo(pdf: PDFDocument, logo: Logo, { images }: Resources) {
  const image = images.get(logo) ?? (await pdf.embedPng(logo.pngBase64));
  images.set(logo, image);
  return image;
}

async function embedFont(pdf: PDFDocument, run: TextRun, { fonts }: Resources) {
  const { font } = run;
  if (!font) {
    throw new Error(`No bundled font has the glyphs of "${run.text}"`);
  }
  let embeddedFont = fonts.get(font);
  if (!embeddedFont) {
    // Hands pdf-lib the parsed font, so that it does not parse the file again.
    pdf.registerFontkit({ create: () => font.face });
    embeddedFont = await pdf.embedFont(font.bytes, {
      subset: true,
      features: { ...DISABLED_FEATURES },
    });
    fonts.set(font, embeddedFont);
  }
  return embeddedFont;
}

/** Encodes one character at a time, so that neighbors cannot affect each other's glyphs. */
function encodeGlyphs(
  glyphs: Glyph[],
  font: PDFFont,
  { glyphCodes }: Resources,
): PDFHexString {
  const codes = glyphs.map(glyph => {
    const code =
      glyphCodes.get(glyph) ?? font.encodeText(glyph.character).asString();
    glyphCodes.set(glyph, code);
    return code;
  });
  return PDFHexString.of(codes.join(''));
}
