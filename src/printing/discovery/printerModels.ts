import type { CommandLanguage, PrinterType } from '../../models/printer';

export type PrinterModel = {
  maker: RegExp;
  model: RegExp;
  type: PrinterType;
  /** `unsupported` for a model known to use another language. Absent when it is not known. */
  language?: CommandLanguage | 'unsupported';
  dpi?: number;
  printableWidthMm?: number;
};

/** Matches any of `patterns` as whole tokens, in any letter case. */
function matchTokens(...patterns: string[]): RegExp {
  return new RegExp(`\\b(?:${patterns.join('|')})\\b`, 'i');
}

function defineModels(
  type: PrinterType,
  makers: string,
  models: string,
  settings: Pick<PrinterModel, 'language' | 'dpi' | 'printableWidthMm'> = {},
): PrinterModel {
  // In `models`, # stands for a digit followed by the rest of the token.
  const modelPatterns = models
    .split(' ')
    .map(pattern => pattern.replace(/#/g, '\\d\\w*'));
  return {
    type,
    maker: matchTokens(...makers.split(' ')),
    model: matchTokens(...modelPatterns),
    ...settings,
  };
}

const UNSUPPORTED = { language: 'unsupported' } as const;

/** Among the entries of one type that match an identity, the first supplies the settings. */
export const PRINTER_MODELS: PrinterModel[] = [
  defineModels('receipt', 'Epson', 'TM-T(88|70|90)\\w* TM-H#', {
    language: 'escPosRaster',
    dpi: 180,
  }),
  defineModels('receipt', 'Epson', 'TM-(m10|P20)\\w*', {
    language: 'escPosRaster',
    printableWidthMm: 48,
  }),
  defineModels('receipt', 'Epson', 'TM-[TMP]#', { language: 'escPosRaster' }),
  defineModels('receipt', 'Epson', 'TM-U#', UNSUPPORTED),
  defineModels('receipt', 'Star', 'mC-Print2 MCP2# mPOP', {
    language: 'starPrnt',
    printableWidthMm: 48,
  }),
  defineModels('receipt', 'Star', 'TSP1\\d\\dIV\\w* mC-Print# MCP#', {
    language: 'starPrnt',
  }),
  defineModels('receipt', 'Star', 'TSP-?#', { language: 'starGraphic' }),
  defineModels('receipt', 'Star', 'SP[57]#', UNSUPPORTED),
  defineModels('receipt', 'Bixolon', 'SRP-2#', UNSUPPORTED),
  defineModels('receipt', 'Bixolon', 'SRP-3[358]0\\w*', {
    language: 'escPosRaster',
    dpi: 180,
  }),
  defineModels('receipt', 'Bixolon', 'SRP-\\w+'),
  defineModels('receipt', 'Citizen', 'CT-[SED]#', { language: 'escPosRaster' }),

  defineModels('label', 'Godex', 'RT86# (ZX1|GX4)6#', {
    language: 'ezpl',
    dpi: 600,
  }),
  defineModels('label', 'Godex', '(G|GE|RT|DT|ZX|HD|GX)\\d3# EZ-?[126]3#', {
    language: 'ezpl',
    dpi: 300,
  }),
  defineModels('label', 'Godex', 'Godex', { language: 'ezpl' }),
  defineModels(
    'label',
    'Zebra ZTC',
    'ZTC (ZT|ZD|ZM|ZE|ZQ|GK|GX|GC|GT|QLn)# T?LP\\s?28# \\d+Xi\\w* 105SL\\w* S4M',
    UNSUPPORTED,
  ),
  defineModels('label', 'Brother', '(QL|PT|TD|TJ|RJ)-\\w+', UNSUPPORTED),
  defineModels('label', 'Epson', 'TM-C# CW-C# ColorWorks', UNSUPPORTED),
  defineModels('label', 'Toshiba', 'B-(EX|SX|SA|FV|EV)#', UNSUPPORTED),
  defineModels('label', 'Argox', '(OS|CP|iX|X|O)\\d?-#', UNSUPPORTED),
  defineModels('label', 'Dymo', 'LabelWriter', UNSUPPORTED),
  defineModels('label', 'Citizen', 'CL-[SE]#', UNSUPPORTED),
  defineModels('label', 'Bixolon', 'SLP-\\w+ X[DT]\\d-\\w+', UNSUPPORTED),
  defineModels('label', 'SATO', '(CL|CT|WS|CG)#', UNSUPPORTED),
  defineModels('label', 'Honeywell Intermec', 'P[CDMX]\\d#', UNSUPPORTED),
  defineModels(
    'label',
    'TSC T[TD]P\\w*',
    '(TTP|TDP|TE|TX|DA|MH|ML|MB)-?#',
    UNSUPPORTED,
  ),

  defineModels('dotMatrix', 'Epson', '[DP]?LQ-?#', { language: 'escP' }),
  defineModels(
    'dotMatrix',
    'Epson',
    'D?FX-# LX-1?\\d{3}(?!\\d)\\w*',
    UNSUPPORTED,
  ),
  // The last digits give the pin count. Other Microline models are LED page printers.
  defineModels(
    'dotMatrix',
    'OKI Okidata',
    '(Microline|ML)\\W?([345]2[01]|[1345]\\d2[01]|[12][89]\\d)(T|eco)?',
    UNSUPPORTED,
  ),
  defineModels(
    'dotMatrix',
    'OKI Okidata',
    '(Microline|ML)\\W?(([345]|[1345]\\d)9\\d|380|6300|8480)(T|C|FB|eco)?',
  ),
  defineModels('dotMatrix', 'Fujitsu', 'DPK-?# DL-?#'),
  defineModels('dotMatrix', 'Lexmark', 'Forms\\sPrinter'),

  defineModels(
    'a4',
    'HP Hewlett-Packard',
    'LaserJet Laser OfficeJet DeskJet ENVY Photosmart(?!\\sA\\d) Business\\sInkjet PageWide(?!\\sXL) (Smart|Ink)\\sTank',
  ),
  defineModels('a4', 'Brother', '(HL|MFC|DCP)-\\w+'),
  defineModels(
    'a4',
    'Canon',
    '(LBP|MF|MG|MX|MB|TS|TR|GX?)-?\\d# iR iR\\s?C?# image(RUNNER|CLASS) i-SENSYS PIXMA MAXIFY',
  ),
  defineModels(
    'a4',
    'Epson',
    '(WF|WP|XP|ET|EW|AL|AM|EPL|LP)-[A-Z]{0,2}# PX-[SM]# [LM]\\d\\d# WorkForce EcoTank AcuLaser',
  ),
  defineModels('a4', 'Kyocera', 'ECOSYS TASKalfa (FS|KM|CS)\\W?C?#'),
  // A W before the number marks a wide-format model.
  defineModels(
    'a4',
    'Ricoh Gestetner Infotec Lanier NRG Savin',
    'Aficio(?!\\s\\w+\\sC?W) (MP|IM|SP|SG|Pro|[MP])\\s?C?\\d\\d#',
  ),
  defineModels(
    'a4',
    'Xerox Fujifilm',
    'WorkCentre VersaLink AltaLink PrimeLink ColorQube [BC][1-4]\\d\\d Phaser Docu(Print|Centre) Apeos\\w*',
  ),
  defineModels('a4', 'Dell', 'Laser [BCEHS]\\d{3,4}c?dn\\w*'),
  defineModels('a4', 'Konica Develop', 'ineo bizhub magicolor PagePro'),
  defineModels('a4', 'Lexmark', '(MS|MX|CS|CX|MB|MC|XM|XC|[BCEMTX])\\d\\d#'),
  defineModels(
    'a4',
    'Samsung',
    '(ML|CLP|CLX|SCX)-# [CMKX]\\d\\d# Xpress ProXpress',
  ),
  defineModels('a4', 'Sharp', '(MX|BP|AR)-\\w+'),
  defineModels('a4', 'OKI Okidata', '(B|C|MB|MC)\\d\\d#'),
  defineModels('a4', 'Toshiba', 'e-STUDIO\\w*'),
  defineModels('a4', 'Pantum', '(P|M|BP|BM|CP|CM)#'),
];
