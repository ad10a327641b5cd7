import type { MonochromeBitmap } from '../../src/printing/render/bitmap';
import type { SimulatedHost } from './simulatedHost';

export type Printout =
  | { kind: 'bitmap'; bitmap: MonochromeBitmap }
  | { kind: 'pdf'; data: Uint8Array }
  /** Bytes outside any command that the printer knows, which a real printer prints as text. */
  | { kind: 'text'; text: string };

type PrinterState = Pick<SimulatedPrinter, 'ip' | 'isPoweredOn' | 'fault'>;

export class SimulatedPrinter implements SimulatedHost {
  readonly name: string;
  readonly macAddress: Uint8Array;
  readonly tcpServices: SimulatedHost['tcpServices'] = {};
  readonly udpServices: SimulatedHost['udpServices'] = {};
  readonly printouts: Printout[] = [];
  ip: string;
  isPoweredOn = true;
  fault: 'outOfPaper' | 'coverOpen' | null = null;
  onChange?: () => void;

  /** The addresses are from the documentation ranges of RFC 5737 and RFC 7042. */
  constructor(name: string, hostNumber: number) {
    this.name = name;
    this.ip = `192.0.2.${hostNumber}`;
    this.macAddress = Uint8Array.of(0x00, 0x00, 0x5e, 0x00, 0x53, hostNumber);
  }

  update(changes: Partial<PrinterState>): void {
    Object.assign(this, changes);
    this.onChange?.();
  }

  /** A printer with a fault prints nothing. Consecutive text is one printout. */
  addPrintout(printout: Printout): void {
    if (this.fault) {
      return;
    }
    const lastPrintout = this.printouts.at(-1);
    if (printout.kind === 'text' && lastPrintout?.kind === 'text') {
      lastPrintout.text += printout.text;
    } else {
      this.printouts.push(printout);
    }
    this.onChange?.();
  }
}
