export const PRINTER_TYPES = ['receipt', 'label', 'dotMatrix', 'a4'] as const;
export type PrinterType = (typeof PRINTER_TYPES)[number];

export type Transport = 'raw' | 'lpd' | 'ipp';

/** With the IPP transport, `pdf` falls back to PWG Raster when the printer lists no PDF support. */
export type CommandLanguage =
  | 'escPosRaster'
  | 'escPosColumn'
  | 'starPrnt'
  | 'starGraphic'
  | 'ezpl'
  | 'escP'
  | 'pdf';

/** A saved printer. Printers are stored on the device only. */
export type Printer = {
  id: string;
  name: string;
  ip: string;
  /** One address per network interface. Empty when the printer answers no discovery protocol. */
  macAddresses: string[];
  type: PrinterType;
  transport: Transport;
  commandLanguage: CommandLanguage;
  port: number;
  dpi: number;
  printableWidthMm: number;
  lpdQueue: string;
  ippPath: string;
  /** Skips the vector PDF, for A4 printers that accept it but render it incorrectly. */
  printsAsImage: boolean;
  offsetXmm: number;
  offsetYmm: number;
};

export const DEFAULT_PORTS: Record<Transport, number> = {
  raw: 9100,
  lpd: 515,
  ipp: 631,
};
