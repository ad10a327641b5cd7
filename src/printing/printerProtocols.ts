import type {
  CommandLanguage,
  Printer,
  PrinterType,
  Transport,
} from '../models/printer';
import { DEFAULT_PORTS } from '../models/printer';
import type { DiscoveredHost } from './discovery/scanNetwork';
import type { Template } from './template/template';

/** The combinations of language and transport that the user chooses from. */
export const PROTOCOLS = {
  escPosRaster: {
    type: 'receipt',
    commandLanguage: 'escPosRaster',
    transport: 'raw',
  },
  escPosColumn: {
    type: 'receipt',
    commandLanguage: 'escPosColumn',
    transport: 'raw',
  },
  starPrnt: { type: 'receipt', commandLanguage: 'starPrnt', transport: 'raw' },
  starGraphic: {
    type: 'receipt',
    commandLanguage: 'starGraphic',
    transport: 'raw',
  },
  ezpl: { type: 'label', commandLanguage: 'ezpl', transport: 'raw' },
  ezplLpd: { type: 'label', commandLanguage: 'ezpl', transport: 'lpd' },
  escP: { type: 'dotMatrix', commandLanguage: 'escP', transport: 'raw' },
  escPLpd: { type: 'dotMatrix', commandLanguage: 'escP', transport: 'lpd' },
  ipp: { type: 'a4', commandLanguage: 'pdf', transport: 'ipp' },
  pdf: { type: 'a4', commandLanguage: 'pdf', transport: 'raw' },
  pdfLpd: { type: 'a4', commandLanguage: 'pdf', transport: 'lpd' },
} as const satisfies Record<
  string,
  { type: PrinterType; commandLanguage: CommandLanguage; transport: Transport }
>;

export type Protocol = keyof typeof PROTOCOLS;

type PrintHeadOptions = {
  /** The first value of each list is the default. */
  resolutions: number[];
  printableWidthsMm: number[];
  /** How much wider than the head the paper can be: its margins or tractor strips. */
  maxOverhangMm: number;
};

export const PRINT_HEAD_OPTIONS: Record<PrinterType, PrintHeadOptions> = {
  receipt: {
    resolutions: [203, 180],
    printableWidthsMm: [72, 48, 104],
    maxOverhangMm: 11,
  },
  label: {
    resolutions: [203, 300],
    printableWidthsMm: [108, 54, 168],
    maxOverhangMm: 11,
  },
  dotMatrix: {
    resolutions: [180],
    printableWidthsMm: [203.2, 269.2, 345.4],
    maxOverhangMm: 51,
  },
  a4: { resolutions: [300], printableWidthsMm: [216], maxOverhangMm: Infinity },
};

export function getProtocols(type: PrinterType): Protocol[] {
  return (Object.keys(PROTOCOLS) as Protocol[]).filter(
    protocol => PROTOCOLS[protocol].type === type,
  );
}

export function findProtocol({
  type,
  commandLanguage,
  transport,
}: Printer): Protocol | null {
  const isMatch = (protocol: Protocol) =>
    PROTOCOLS[protocol].commandLanguage === commandLanguage &&
    PROTOCOLS[protocol].transport === transport;
  return getProtocols(type).find(isMatch) ?? null;
}

/**
 * Returns a protocol only when it cannot print stray text: the identity names its language,
 * or it is IPP, which asks the printer for its formats.
 */
export function suggestProtocol(
  type: PrinterType,
  { guess, openPorts }: DiscoveredHost,
): Protocol | null {
  const candidates = getProtocols(type).filter(protocol => {
    const { commandLanguage, transport } = PROTOCOLS[protocol];
    const isOpen = openPorts.includes(DEFAULT_PORTS[transport]);
    if (transport === 'ipp') {
      return isOpen;
    }
    return (
      commandLanguage === guess.commandLanguage &&
      (isOpen || openPorts.length === 0)
    );
  });
  return candidates[0] ?? null;
}

export function isTemplateSuitable(
  template: Template,
  printer: Printer,
): boolean {
  const maxPaperWidthMm =
    printer.printableWidthMm + PRINT_HEAD_OPTIONS[printer.type].maxOverhangMm;
  return (
    template.target === printer.type && template.paperWidthMm <= maxPaperWidthMm
  );
}
