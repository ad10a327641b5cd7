import identities from '../../../test/fixtures/printerIdentities.json';
import { classifyPrinter } from './classifyPrinter';

test.each(identities)('$id gives an allowed guess', identity => {
  expect(identity.allowedGuesses).toContain(classifyPrinter(identity).type);
});

test.each([
  ['EPSON PLQ-35', 'dotMatrix', 'escP'],
  ['EPSON DLQ-3500II', 'dotMatrix', 'escP'],
  ['EPSON TM-T20III', 'receipt', 'escPosRaster'],
  ['Star TSP143IIILAN', 'receipt', 'starGraphic'],
  ['Star TSP143IV', 'receipt', 'starPrnt'],
  ['Star MCP31 (STR-001)', 'receipt', 'starPrnt'],
  ['GoDEX RT700i', 'label', 'ezpl'],
  ['OKI MICROLINE 1190', 'dotMatrix', null],
  ['KYOCERA ECOSYS P3155dn', 'a4', null],
  ['RICOH M C250FW', 'a4', null],
  ['SAVIN MP C3004', 'a4', null],
  ['EPSON L3250 Series', 'a4', null],
])('%s has type %s and language %s', (makeAndModel, type, commandLanguage) => {
  expect(classifyPrinter({ makeAndModel })).toMatchObject({
    type,
    commandLanguage,
    isUnsupported: false,
  });
});

test.each([
  'Zebra Technologies ZT411',
  'EPSON FX-890II',
  'EPSON LX-350',
  'OKI ML320',
  'Brother QL-820NWB',
])('%s is unsupported', makeAndModel => {
  expect(classifyPrinter({ makeAndModel })).toMatchObject({
    commandLanguage: null,
    isUnsupported: true,
  });
});

test.each([
  'HP DesignJet T630',
  'HP ProCurve Switch 2520',
  'Canon iPF770',
  'EPSON LX-10000F',
  'OKI MICROLINE 620CL',
  'RICOH Aficio MP W3601',
  'StarTech TSP100 print server',
  'Brother ADS-2800W',
])('%s gives no guess', sysDescr => {
  expect(classifyPrinter({ sysDescr }).type).toBeNull();
});

test.each([
  ['EPSON TM-T88V', 180],
  ['Godex G530', 300],
  ['Godex RT863i', 600],
])('%s prints at %d dpi', (makeAndModel, dpi) => {
  expect(classifyPrinter({ makeAndModel }).dpi).toBe(dpi);
});

test.each(['EPSON TM-m10', 'Star MCP21'])(
  '%s has a 48 mm head',
  makeAndModel => {
    expect(classifyPrinter({ makeAndModel }).printableWidthMm).toBe(48);
  },
);

test('an ESC/P command set alone does not make a dot-matrix printer', () => {
  expect(
    classifyPrinter({
      ieee1284Id: 'MFG:EPSON;CMD:ESCPL2,BDC;MDL:Unlisted 9000;',
    }).type,
  ).toBeNull();
});

test('the model name omits firmware versions', () => {
  const sysDescr = 'Xerox Phaser 6510; System 64.50.61, Controller 1.57.3';
  expect(classifyPrinter({ sysDescr }).modelName).toBe('Xerox Phaser 6510');
});

test('conflicting models give no guess', () => {
  expect(
    classifyPrinter({
      hrDeviceDescr: 'EPSON LQ-690',
      makeAndModel: 'EPSON TM-T88V',
    }).type,
  ).toBeNull();
});

test('a printer driver on a Windows computer gives no guess', () => {
  const sysDescr = 'Hardware: Intel64 - Software: Windows Version 6.3';
  expect(
    classifyPrinter({ sysDescr, hrDeviceDescr: 'HP LaserJet 4250' }).type,
  ).toBeNull();
});

test.each([
  ['PJL,PCL,PDF', 'pdf'],
  ['PJL,PCL,URF', null],
])(
  'an A4 printer with the command set %s has language %s',
  (commandSet, expectedLanguage) => {
    const ieee1284Id = `MFG:HP;CMD:${commandSet};MDL:HP LaserJet M110;`;
    expect(classifyPrinter({ ieee1284Id }).commandLanguage).toBe(
      expectedLanguage,
    );
  },
);
