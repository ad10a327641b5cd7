import type {
  CommandLanguage,
  Printer,
  PrinterType,
  Transport,
} from '../models/printer';
import { DEFAULT_PORTS } from '../models/printer';
import type { DiscoveredHost } from './discovery/scanNetwork';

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
