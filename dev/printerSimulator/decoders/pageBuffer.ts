import { concatBytes } from '../../../src/printing/bytes';
import type { SimulatedPrinter } from '../simulatedPrinter';

/** The page that a printer is drawing. Dots outside the head's width are lost. */
export class PageBuffer {
  private readonly widthDots: number;
  private rows: Uint8Array[] = [];
  /** The row under the print head. */
  y = 0;

  constructor(widthDots: number) {
    this.widthDots = widthDots;
  }

  /** Draws row-major data at `y`, and advances past it. */
  drawRows(data: Uint8Array, bytesPerRow: number, left = 0): void {
    forEachSetBit(data, bitIndex =>
      this.setDot(
        left + (bitIndex % (bytesPerRow * 8)),
        this.y + Math.floor(bitIndex / (bytesPerRow * 8)),
      ),
    );
    this.y += data.length / bytesPerRow;
  }

  /** Draws columns of 24 dots at `y`, without advancing. */
  drawColumns(data: Uint8Array, left = 0): void {
    forEachSetBit(data, bitIndex =>
      this.setDot(left + Math.floor(bitIndex / 24), this.y + (bitIndex % 24)),
    );
  }

  /** Prints `copyCount` copies of the page, and starts a new one. */
  eject(printer: SimulatedPrinter, heightDots = this.y, copyCount = 1): void {
    const bytesPerRow = Math.ceil(this.widthDots / 8);
    const data = concatBytes(
      Array.from(
        { length: heightDots },
        (_, y) => this.rows[y] ?? new Uint8Array(bytesPerRow),
      ),
    );
    for (let copyIndex = 0; copyIndex < copyCount; copyIndex++) {
      printer.addPrintout({
        kind: 'bitmap',
        bitmap: { widthDots: this.widthDots, heightDots, bytesPerRow, data },
      });
    }
    this.rows = [];
    this.y = 0;
  }

  private setDot(x: number, y: number): void {
    if (x < this.widthDots) {
      this.rows[y] ??= new Uint8Array(Math.ceil(this.widthDots / 8));
      this.rows[y][x >> 3] |= 0x80 >> (x % 8);
    }
  }
}

function forEachSetBit(
  data: Uint8Array,
  visit: (bitIndex: number) => void,
): void {
  data.forEach((byte, byteIndex) => {
    for (let bit = 0; byte !== 0 && bit < 8; bit++) {
      if (byte & (0x80 >> bit)) {
        visit(byteIndex * 8 + bit);
      }
    }
  });
}
