import { suggestProtocol } from './printerProtocols';

test.each([
  ['receipt', null, [9100], null],
  ['receipt', 'starGraphic', [9100], 'starGraphic'],
  ['dotMatrix', 'escP', [515, 9100], 'escP'],
  ['dotMatrix', 'escP', [515], 'escPLpd'],
  ['label', 'escP', [9100], null],
  ['a4', null, [631, 9100], 'ipp'],
  ['a4', 'pdf', [9100], 'pdf'],
  ['a4', null, [9100], null],
])(
  'type %s with language %s and ports %j suggests %s',
  (type, commandLanguage, openPorts, expectedProtocol) => {
    expect(
      suggestProtocol(type, { guess: { commandLanguage }, openPorts }),
    ).toBe(expectedProtocol);
  },
);
