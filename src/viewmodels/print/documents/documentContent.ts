import type { TFunction } from 'i18next';
import type { DateInput, Formatter } from '../../../i18n/format';
import type { PrintDocument } from '../../../printing/template/template';

/** The part of a document that depends on its record. The server's document_fields.py lists the names. */
export type DocumentContent = Pick<PrintDocument, 'title' | 'fields' | 'rows'>;

/** `11 Jan` */
export function formatShortDate(
  value: DateInput,
  t: TFunction,
  { toMoment }: Formatter,
): string {
  return toMoment(value).format(t('print.shortDate'));
}

/** `11 Jan 2027 09:07`. Paper outlasts the year, so it includes one. */
export function formatTimestamp(
  value: DateInput,
  { formatDateWithYear, formatTime }: Formatter,
): string {
  return `${formatDateWithYear(value)} ${formatTime(value)}`;
}
