import { startDecoder, type LanguageDecoder } from './decoders/decoder';
import { printDocumentData } from './decoders/document';
import { decodeEscP } from './decoders/escP';
import { decodeEscPos } from './decoders/escPos';
import { decodeEzpl } from './decoders/ezpl';
import { decodeStar } from './decoders/star';
import {
  createEnpcService,
  createSnmpService,
  createStarSdpService,
} from './services/discoveryServices';
import { createIppService, type IppSettings } from './services/ippService';
import {
  createLpdService,
  createRawDocumentService,
  createRawService,
} from './services/streamServices';
import { SimulatedPrinter } from './simulatedPrinter';

/** The printers of the preview's network: one of each type, and one host of unknown type. */
export function createFactoryPrinters() {
  return {
    receipt: createEpsonReceiptPrinter(),
    dotMatrix: createDotMatrixPrinter(),
    label: createLabelPrinter(),
    a4: createA4Printer(),
    unknown: createUnknownHost(),
  };
}

export function createEpsonReceiptPrinter(hostNumber = 21): SimulatedPrinter {
  const printer = new SimulatedPrinter('Epson TM-m30III', hostNumber);
  printer.udpServices[3289] = createEnpcService(
    printer.macAddress,
    'TM-m30III',
  );
  printer.tcpServices[9100] = createRawService(printer, decodeEscPos);
  return printer;
}

export function createStarReceiptPrinter(): SimulatedPrinter {
  const printer = new SimulatedPrinter('Star TSP143IIILAN', 22);
  printer.udpServices[22222] = createStarSdpService(
    printer.macAddress,
    'TSP143IIILAN (STR_T-001)',
  );
  printer.tcpServices[9100] = createRawService(printer, decodeStar);
  return printer;
}

export function createDotMatrixPrinter(): SimulatedPrinter {
  const printer = new SimulatedPrinter('Epson LQ-690', 31);
  printer.udpServices[161] = createSnmpService(printer.macAddress, {
    sysDescr: 'EPSON Built-in 10Base-T/100Base-TX Print Server',
    ieee1284Id: 'MFG:EPSON;CMD:ESCPL2,PRPXL24,BDC;MDL:LQ-690;CLS:PRINTER;',
  });
  addStreamServices(printer, decodeEscP);
  return printer;
}

export function createLabelPrinter(): SimulatedPrinter {
  const printer = new SimulatedPrinter('Godex G500', 40);
  printer.udpServices[161] = createSnmpService(printer.macAddress, {
    sysDescr: 'GoDEX G500',
  });
  addStreamServices(printer, decodeEzpl);
  return printer;
}

export function createA4Printer(
  overrides: Partial<IppSettings> = {},
): SimulatedPrinter {
  const settings = {
    documentFormats: ['application/pdf', 'image/pwg-raster'],
    maxCopyCount: 99,
    ...overrides,
  };
  const printer = new SimulatedPrinter('HP LaserJet Pro M404dn', 45);
  const printData = (data: Uint8Array) =>
    printDocumentData(printer, settings.documentFormats, data);
  printer.udpServices[161] = createSnmpService(printer.macAddress, {
    sysDescr: 'HP ETHERNET MULTI-ENVIRONMENT',
    hrDeviceDescr: 'HP LaserJet Pro M404dn',
    ieee1284Id:
      'MFG:HP;CMD:PJL,PCL,PDF,PWG_RASTER;MDL:HP LaserJet Pro M404dn;CLS:PRINTER;',
  });
  printer.tcpServices[631] = createIppService(printer, settings);
  printer.tcpServices[515] = createLpdService(printData);
  printer.tcpServices[9100] = createRawDocumentService(printData);
  return printer;
}

/** An ESC/POS printer behind a print server that names neither its maker nor its model. */
export function createUnknownHost(): SimulatedPrinter {
  const printer = new SimulatedPrinter('Unknown host', 57);
  printer.udpServices[161] = createSnmpService(printer.macAddress, {
    sysDescr: 'Ethernet print server',
  });
  printer.tcpServices[9100] = createRawService(printer, decodeEscPos);
  return printer;
}

function addStreamServices(
  printer: SimulatedPrinter,
  decodeLanguage: LanguageDecoder,
): void {
  printer.tcpServices[9100] = createRawService(printer, decodeLanguage);
  // LPD has no channel for status replies.
  printer.tcpServices[515] = createLpdService(data =>
    startDecoder(decodeLanguage(printer, () => {}))(data),
  );
}
