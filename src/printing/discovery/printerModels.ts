import type { CommandLanguage, PrinterType } from '../../models/printer';

export type PrinterModel = {
  maker: RegExp;
  model: RegExp;
  type: PrinterType;
  /** `unsupported` for a model known to use another language. Absent when it is not known. */
  language?: CommandLanguage | 'unsupported';
  dpi?: number;
};

/** Matches any of `patterns` as whole tokens, in any letter case. */
function matchTokens(...patterns: string[]): RegExp {
  return new RegExp(`\\b(?:${patterns.join('|')})\\b`, 'i');
}

function defineModels(
  type: PrinterType,
  makers: string,
  models: string,
  settings: Pick<PrinterModel, 'language' | 'dpi'> = {},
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
  defineModels('receipt', 'Epson', 'TM-[TMP]#', { language: 'escPosRaster' }),
  defineModels('receipt', 'Epson', 'TM-U#', UNSUPPORTED),
  defineModels('receipt', 'Star', 'TSP1\\d\\dIV\\w* mC-Print# MCP# mPOP', {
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

  defineModels('label', 'Godex', '(G|GE|RT|DT|ZX)\\d3# ZX13# EZ-?[126]3#', {
    language: 'ezpl',
    dpi: 300,
  }),
  defineModels('label', 'Godex', 'Godex', { language: 'ezpl' }),
  defineModels(
    'label',
    'Zebra ZTC',
    '(ZT|ZD|ZM|ZE|ZQ|GK|GX|GC|GT|QLn)# T?LP\\s?28# \\d+Xi\\w* 105SL\\w* S4M',
    UNSUPPORTED,
  ),
  defineModels('label', 'Brother', '(QL|PT|TD|TJ)-\\w+', UNSUPPORTED),
  defineModels('label', 'Epson', 'TM-C# CW-C# ColorWorks', UNSUPPORTED),
  defineModels('label', 'Dymo', 'LabelWriter', UNSUPPORTED),
  defineModels('label', 'Citizen', 'CL-[SE]#', UNSUPPORTED),
  defineModels('label', 'Bixolon', 'SLP-\\w+ X[DT]\\d-\\w+', UNSUPPORTED),
  defineModels('label', 'SATO', '(CL|CT|WS|CG)#', UNSUPPORTED),
  defineModels('label', 'Honeywell Intermec', 'P[CDMX]\\d#', UNSUPPORTED),
  defineModels('label', 'TSC', '(TTP|TDP|TE|TX|DA|MH|ML|MB)-?#', UNSUPPORTED),

  defineModels('dotMatrix', 'Epson', '[DP]?LQ-?#', { language: 'escP' }),
  defineModels('dotMatrix', 'Epson', '(D?FX|LX)-#', UNSUPPORTED),
  defineModels('dotMatrix', 'OKI Okidata', 'Microline ML-?#'),
  defineModels('dotMatrix', 'Fujitsu', 'DPK-?# DL-?#'),
  defineModels('dotMatrix', 'Lexmark', 'Forms\\sPrinter'),

  defineModels(
    'a4',
    'HP Hewlett-Packard',
    'LaserJet Laser OfficeJet DeskJet ENVY Photosmart PageWide(?!\\sXL) (Smart|Ink)\\sTank',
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
    '(WF|XP|ET|AL)-[A-Z]{0,2}# L\\d\\d# WorkForce EcoTank AcuLaser',
  ),
  defineModels('a4', 'Kyocera', 'ECOSYS TASKalfa FS-C?#'),
  defineModels('a4', 'Ricoh', 'Aficio (MP|IM|SP)\\s?C?#'),
  defineModels(
    'a4',
    'Xerox Fujifilm',
    'WorkCentre VersaLink AltaLink Phaser Docu(Print|Centre) Apeos\\w*',
  ),
  defineModels('a4', 'Konica', 'bizhub'),
  defineModels('a4', 'Lexmark', '(MS|MX|CS|CX|MB|MC|XM|XC|[BCEMTX])\\d\\d#'),
  defineModels(
    'a4',
    'Samsung',
    '(ML|CLP|CLX|SCX)-# SL-[CMKX]# Xpress ProXpress',
  ),
  defineModels('a4', 'Sharp', '(MX|BP|AR)-\\w+'),
  defineModels('a4', 'OKI Okidata', '(B|C|MB|MC)\\d\\d#'),
  defineModels('a4', 'Toshiba', 'e-STUDIO\\w*'),
  defineModels('a4', 'Pantum', '(P|M|BP|BM|CP|CM)#'),
];
