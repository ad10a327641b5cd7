import type { Schemas } from './schemas';

export type PrintTemplate = Schemas['PrintTemplateResponse'];
export type PrintTemplateChanges = Schemas['PrintTemplateChanges'];
export type DocumentType = Schemas['DocumentType'];
export type Logo = Schemas['PrintLogo'];

export type TemplateBody = Schemas['TemplateBody'];
export type TemplateBand = Schemas['TemplateBand'];
export type TemplateElement = TemplateBand['elements'][number];
export type TextElement = Schemas['TextElement'];
export type LineElement = Schemas['LineElement'];
export type BarcodeElement = Schemas['BarcodeElement'];
export type QrCodeElement = Schemas['QrCodeElement'];
export type LogoElement = Schemas['LogoElement'];

/** The phone's copy of its company's templates and logo, as of `version`. */
export type PrintCatalog = {
  version: number;
  templates: PrintTemplate[];
  logo: Logo | null;
};
