import type { TextElement } from '../../models/printTemplate';
import type { FieldValues, PrintDocument } from './template';

const PLACEHOLDER_PATTERN = /\{([\w.]+)\}/g;
const ROW_PREFIX = 'row.';

/** The values that placeholders can name. `row` is set inside the detail row only. */
export type FieldScope = {
  language: PrintDocument['language'];
  fields: FieldValues;
  row?: FieldValues;
};

/** Returns the value of `customer` or `row.line`. A missing field is empty. */
export function getFieldValue(name: string, scope: FieldScope): string {
  const value = name.startsWith(ROW_PREFIX)
    ? scope.row?.[name.slice(ROW_PREFIX.length)]
    : scope.fields[name];
  return typeof value === 'string' ? value : '';
}

/** Substitutes in one pass, so braces inside a value stay literal. */
export function fillPlaceholders(text: string, scope: FieldScope): string {
  return text.replace(PLACEHOLDER_PATTERN, (_placeholder, name: string) =>
    getFieldValue(name, scope),
  );
}

export function resolveText(element: TextElement, scope: FieldScope): string {
  const translation = scope.language === 'zh-Hant' ? element.textZhHant : null;
  return fillPlaceholders(translation ?? element.text, scope);
}
