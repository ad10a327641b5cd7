import {
  DEFAULT_PORTS,
  type Printer,
  type PrinterType,
} from '../../models/printer';
import { haveCommonMacAddress } from '../../printing/discovery/identity';
import { isIpv4Address } from '../../printing/discovery/ipv4';
import type { DiscoveredHost } from '../../printing/discovery/scanNetwork';
import { PRINT_HEAD_OPTIONS } from '../../printing/printHead';
import {
  findProtocol,
  getProtocols,
  PROTOCOLS,
  suggestProtocol,
  type Protocol,
} from '../../printing/printerProtocols';

export const MAX_OFFSET_MM = 30;
export const OFFSET_STEP_MM = 0.1;
export const MAX_NAME_LENGTH = 60;

// Both values are written into a protocol line, so neither can hold a space or a control character.
export const LPD_QUEUE_PATTERN = /^[!-~]{1,64}$/;
export const IPP_PATH_PATTERN = /^\/[!-~]{0,127}$/;

export type PrinterFormValues = Pick<
  Printer,
  | 'name'
  | 'ip'
  | 'dpi'
  | 'printableWidthMm'
  | 'lpdQueue'
  | 'ippPath'
  | 'printsAsImage'
> & {
  type: PrinterType | null;
  protocol: Protocol | null;
  port: string;
  offsetXmm: string;
  offsetYmm: string;
};

export function isSamePrinter(printer: Printer, host: DiscoveredHost): boolean {
  return printer.macAddresses.length > 0
    ? haveCommonMacAddress(printer, host.identity)
    : printer.ip === host.ip;
}

/** The values that depend on the type. `host` is absent when a saved printer is edited. */
export function getTypeDefaults(
  type: PrinterType,
  host: DiscoveredHost | null,
) {
  const { resolutions, printableWidthsMm } = PRINT_HEAD_OPTIONS[type];
  const protocol = host && suggestProtocol(type, host);
  const guess = host?.guess.type === type ? host.guess : null;
  return {
    type,
    protocol,
    ...getTransportDefaults(protocol ?? getProtocols(type)[0]),
    dpi: guess?.dpi ?? resolutions[0],
    printableWidthMm: guess?.printableWidthMm ?? printableWidthsMm[0],
  };
}

export function getTransportDefaults(protocol: Protocol) {
  return {
    port: String(DEFAULT_PORTS[PROTOCOLS[protocol].transport]),
    lpdQueue: 'lp',
    ippPath: '/ipp/print',
  };
}

export function buildHostFormValues(
  host: DiscoveredHost,
  defaultName: string,
): PrinterFormValues {
  const { type, modelName } = host.guess;
  return {
    name: (modelName ?? defaultName).slice(0, MAX_NAME_LENGTH),
    ip: host.ip,
    printsAsImage: false,
    offsetXmm: formatOffset(0),
    offsetYmm: formatOffset(0),
    // The type's defaults are replaced when the user chooses a type.
    ...getTypeDefaults(type ?? 'receipt', host),
    type,
  };
}

export function buildPrinterFormValues(printer: Printer): PrinterFormValues {
  return {
    name: printer.name,
    ip: printer.ip,
    type: printer.type,
    dpi: printer.dpi,
    printableWidthMm: printer.printableWidthMm,
    lpdQueue: printer.lpdQueue,
    ippPath: printer.ippPath,
    printsAsImage: printer.printsAsImage,
    protocol: findProtocol(printer),
    port: String(printer.port),
    offsetXmm: formatOffset(printer.offsetXmm),
    offsetYmm: formatOffset(printer.offsetYmm),
  };
}

/** `values` must have passed validation. */
export function buildPrinter(
  { protocol, ...values }: PrinterFormValues & { protocol: Protocol },
  identifiers: Pick<Printer, 'id' | 'macAddresses'>,
): Printer {
  return {
    ...values,
    ...PROTOCOLS[protocol],
    ...identifiers,
    name: values.name.trim(),
    ip: normalizeIp(values.ip),
    port: Number(values.port),
    offsetXmm: parseOffset(values.offsetXmm) ?? 0,
    offsetYmm: parseOffset(values.offsetYmm) ?? 0,
  };
}

/** The decimal keypad of some regions has a comma in place of the point. */
export function normalizeIp(text: string): string {
  return text.trim().replace(/,/g, '.');
}

export function isValidIp(text: string): boolean {
  return isIpv4Address(normalizeIp(text));
}

export function isValidPort(text: string): boolean {
  return /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= 65535;
}

/** Returns null unless `text` is a multiple of 0.1 within the limit. */
export function parseOffset(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.');
  const isValid =
    /^[+-]?(\d+\.?|\d*\.\d0*)$/.test(normalizedText) &&
    Math.abs(Number(normalizedText)) <= MAX_OFFSET_MM;
  return isValid ? Number(normalizedText) : null;
}

export function formatOffset(offsetMm: number): string {
  // Rounding first keeps a tiny negative remainder from showing as -0.0.
  return (Math.round(offsetMm * 10) / 10).toFixed(1);
}
