import { i18next } from '../../i18n';
import {
  IPP_PATH_PATTERN,
  isValidIp,
  isValidPort,
  LPD_QUEUE_PATTERN,
  MAX_OFFSET_MM,
  parseOffset,
} from './printerForm';

/** The react-hook-form rules of a printer's text fields. */
export const PRINTER_FORM_RULES = {
  name: {
    validate: (text: string) =>
      text.trim() !== '' || i18next.t('printers.form.nameRequired'),
  },
  ip: {
    validate: (text: string) =>
      isValidIp(text) || i18next.t('printers.form.ipInvalid'),
  },
  port: {
    validate: (text: string) =>
      isValidPort(text) || i18next.t('printers.form.portInvalid'),
  },
  offset: {
    validate: (text: string) =>
      parseOffset(text) !== null ||
      i18next.t('printers.form.offsetInvalid', { limit: MAX_OFFSET_MM }),
  },
  lpdQueue: {
    validate: (text: string) =>
      LPD_QUEUE_PATTERN.test(text) ||
      i18next.t('printers.form.lpdQueueInvalid'),
  },
  ippPath: {
    validate: (text: string) =>
      IPP_PATH_PATTERN.test(text) || i18next.t('printers.form.ippPathInvalid'),
  },
};
