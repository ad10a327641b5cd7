import type { CommandLanguage, PrinterType } from '../../models/printer';
import type { HostIdentity } from './identity';
import { PRINTER_MODELS } from './printerModels';

/** A computer lists its installed printer drivers as devices, so its identity proves nothing. */
const COMPUTER_DESCRIPTION = /\b(Software: Windows|Darwin Kernel)\b/i;
/** Separates the model from the firmware versions that follow it in a description. */
const DESCRIPTION_SEPARATOR = /[;,]| \/|\bversion\b/i;

export type PrinterGuess = {
  /** Null when the evidence is unknown or conflicting. */
  type: PrinterType | null;
  /** Null unless the identity determines a supported language. */
  commandLanguage: CommandLanguage | null;
  /** True when the model is known to use a language that the app does not have. */
  isUnsupported: boolean;
  dpi: number | null;
  printableWidthMm: number | null;
  modelName: string | null;
};

/**
 * Guesses a printer's type from its maker and model. Open ports and command sets give no
 * type: inkjets list ESC/P variants too, and every kind of printer listens on port 9100.
 */
export function classifyPrinter(identity: HostIdentity): PrinterGuess {
  const {
    sysDescr = '',
    hrDeviceDescr,
    makeAndModel,
    ieee1284Id = '',
  } = identity;
  const maker = getDeviceIdField(ieee1284Id, 'MFG|MANUFACTURER');
  const model = getDeviceIdField(ieee1284Id, 'MDL|MODEL');
  const deviceIdName =
    model && (model.startsWith(maker) ? model : `${maker} ${model}`);
  const names = COMPUTER_DESCRIPTION.test(sysDescr)
    ? []
    : [makeAndModel, hrDeviceDescr, deviceIdName, sysDescr].filter(
        (name): name is string => Boolean(name),
      );

  // A print server can name the maker in one field and the model in another.
  const description = names.join(' ; ');
  const matches = PRINTER_MODELS.filter(
    entry => entry.maker.test(description) && entry.model.test(description),
  );
  if (new Set(matches.map(entry => entry.type)).size !== 1) {
    return {
      type: null,
      commandLanguage: null,
      isUnsupported: false,
      dpi: null,
      printableWidthMm: null,
      modelName: null,
    };
  }

  const [{ type, language, dpi, printableWidthMm, model: modelPattern }] =
    matches;
  const listsPdf = /\bPDF\b/i.test(
    getDeviceIdField(ieee1284Id, 'CMD|COMMAND SET'),
  );
  const commandLanguage =
    type === 'a4' && listsPdf ? 'pdf' : (language ?? null);
  return {
    type,
    commandLanguage: commandLanguage === 'unsupported' ? null : commandLanguage,
    isUnsupported: commandLanguage === 'unsupported',
    dpi: dpi ?? null,
    printableWidthMm: printableWidthMm ?? null,
    modelName:
      names
        .flatMap(name => name.split(DESCRIPTION_SEPARATOR))
        .find(part => modelPattern.test(part))
        ?.trim() ?? null,
  };
}

/** Returns a field of an IEEE 1284 device ID such as "MFG:EPSON;MDL:LQ-690;", or "". */
function getDeviceIdField(deviceId: string, keyPattern: string): string {
  return (
    new RegExp(`(?:^|;)\\s*(?:${keyPattern}):([^;]*)`, 'i')
      .exec(deviceId)?.[1]
      .trim() ?? ''
  );
}
