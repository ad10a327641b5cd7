import { fileFontLoader } from '../../../test/printing/fonts';
import { parseFont } from './parseFont';

test('parses a font where TextDecoder is missing, as on Hermes', async () => {
  const bytes = await fileFontLoader.loadFont('NotoSansTC-Regular');
  Reflect.deleteProperty(globalThis, 'TextDecoder');

  expect(parseFont(bytes).postscriptName).toBe('NotoSansTC-Regular');
});
