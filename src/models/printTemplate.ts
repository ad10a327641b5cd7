type Position = { xMm: number; yMm: number; widthMm: number };
type Alignment = 'left' | 'center' | 'right';

export type DocumentType = 'order' | 'request' | 'attendance';
export type PrintTarget = 'receipt' | 'label' | 'dotMatrix' | 'a4';
export type TextElement = Position & {
  type: 'text';
  text: string;
  textZhHant?: string | null;
  fontSizePt: number;
  weight?: 'regular' | 'bold';
  align?: Alignment;
  maxLines?: number;
  gray?: number;
};
export type LineElement = Position & {
  type: 'line';
  thicknessMm: number;
  dashMm?: number | null;
  gray?: number;
};
export type BarcodeElement = Position & {
  type: 'barcode';
  heightMm: number;
  value: string;
  align?: Alignment;
};
export type QrCodeElement = Position & {
  type: 'qrCode';
  value: string;
  align?: Alignment;
};
export type LogoElement = Position & {
  type: 'logo';
  heightMm: number;
  align?: Alignment;
};
export type TemplateElement =
  | TextElement
  | LineElement
  | BarcodeElement
  | QrCodeElement
  | LogoElement
  | (Position & { type: 'rectangle'; heightMm?: number | null; gray?: number })
  | (Position & {
      type: 'frame';
      heightMm?: number | null;
      thicknessMm: number;
      gray?: number;
    });
export type TemplateBand = {
  heightMm: number;
  paddingBottomMm?: number;
  visibleIf?: string | null;
  elements: TemplateElement[];
};
export type TemplateBody = {
  formatVersion: 1;
  margins: { topMm: number; rightMm: number; bottomMm: number; leftMm: number };
  frameThicknessMm?: number;
  header: TemplateBand[];
  detailRow: TemplateBand | null;
  noDetails: TemplateBand[];
  summary: TemplateBand[];
  footer: TemplateBand[];
};
export type Logo = { widthPx: number; heightPx: number; pngBase64: string };
export type PrintTemplate = {
  id: string;
  name: string;
  nameZhHant: string | null;
  documentType: DocumentType;
  target: PrintTarget;
  paperWidthMm: number;
  paperHeightMm: number | null;
  body: string;
  detailRowsPerPage: number;
  bwThreshold: number;
  shrinkToFit: boolean;
  commandBytes: Record<
    'beforeJob' | 'beforePage' | 'afterPage' | 'afterJob',
    number[]
  >;
};
