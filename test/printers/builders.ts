import type { Printer } from '../../src/models/printer';
import type { MonochromeBitmap } from '../../src/printing/render/bitmap';

/** The saved settings of each printer in `createFactoryPrinters()`. */
export const PRINTER_SETTINGS = {
  receipt: {
    name: 'Packing desk',
    ip: '192.0.2.21',
    macAddresses: ['00:00:5E:00:53:15'],
    type: 'receipt',
    commandLanguage: 'escPosRaster',
    dpi: 203,
    printableWidthMm: 72,
  },
  dotMatrix: {
    name: 'Report printer',
    ip: '192.0.2.31',
    macAddresses: ['00:00:5E:00:53:1F'],
    type: 'dotMatrix',
    commandLanguage: 'escP',
    dpi: 180,
    printableWidthMm: 203.2,
  },
  label: {
    name: 'Line A labels',
    ip: '192.0.2.40',
    macAddresses: ['00:00:5E:00:53:28'],
    type: 'label',
    commandLanguage: 'ezpl',
    dpi: 203,
    printableWidthMm: 108,
  },
  a4: {
    name: 'Office laser',
    ip: '192.0.2.45',
    macAddresses: ['00:00:5E:00:53:2D'],
    type: 'a4',
    commandLanguage: 'pdf',
    transport: 'ipp',
    port: 631,
    dpi: 300,
    printableWidthMm: 216,
  },
} satisfies Record<string, Partial<Printer>>;

export const LPD_SETTINGS = { transport: 'lpd', port: 515 } as const;

/** Builds the saved receipt printer, unless `overrides` say otherwise. */
export function buildPrinter(overrides: Partial<Printer> = {}): Printer {
  return {
    id: overrides.name ?? 'printer',
    transport: 'raw',
    port: 9100,
    lpdQueue: 'lp',
    ippPath: '/ipp/print',
    printsAsImage: false,
    offsetXmm: 0,
    offsetYmm: 0,
    ...PRINTER_SETTINGS.receipt,
    ...overrides,
  };
}

export function buildBitmap(
  widthDots: number,
  heightDots: number,
  isBlack: (x: number, y: number) => boolean,
): MonochromeBitmap {
  const bytesPerRow = Math.ceil(widthDots / 8);
  const data = new Uint8Array(bytesPerRow * heightDots);
  for (let y = 0; y < heightDots; y++) {
    for (let x = 0; x < widthDots; x++) {
      data[y * bytesPerRow + (x >> 3)] |= isBlack(x, y) ? 0x80 >> (x % 8) : 0;
    }
  }
  return { widthDots, heightDots, bytesPerRow, data };
}

export function isDotBlack(
  { bytesPerRow, data }: MonochromeBitmap,
  x: number,
  y: number,
): boolean {
  return (data[y * bytesPerRow + (x >> 3)] & (0x80 >> (x % 8))) !== 0;
}

/** Lists the black dots as "x,y", to compare bitmaps whose blank margins differ. */
export function listBlackDots(bitmap: MonochromeBitmap): string[] {
  const dots = [];
  for (let y = 0; y < bitmap.heightDots; y++) {
    for (let x = 0; x < bitmap.widthDots; x++) {
      if (isDotBlack(bitmap, x, y)) {
        dots.push(`${x},${y}`);
      }
    }
  }
  return dots;
}
