import type {
  Logo,
  PrintTemplate,
  TemplateBody,
} from '../../models/printTemplate';

/** The template's custom printer commands. A hook without commands is empty. */
export type CustomCommands = Record<
  keyof PrintTemplate['commandBytes'],
  Uint8Array
>;

/** A template whose body and commands are parsed and ready for layout. */
export type Template = Pick<
  PrintTemplate,
  | 'id'
  | 'name'
  | 'target'
  | 'paperWidthMm'
  | 'paperHeightMm'
  | 'detailRowsPerPage'
  | 'bwThreshold'
  | 'shrinkToFit'
> & {
  body: TemplateBody;
  commands: CustomCommands;
};

export type FieldValues = Record<string, string>;

/** The data that fills a template. Every value is already formatted for `language`. */
export type PrintDocument = {
  /** Names the exported file and the print job. */
  title: string;
  language: 'en' | 'zh-Hant';
  fields: FieldValues;
  rows: FieldValues[];
  logo?: Logo | null;
};
