import { readFileSync } from 'node:fs';
import { readFile, readFileAssets } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { nativeFontLoader } from './nativeFontLoader';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  MainBundlePath: '/Shiftline.app',
  readFile: jest.fn(async () => ''),
  readFileAssets: jest.fn(async () => ''),
}));

afterEach(() => jest.restoreAllMocks());

test('Android reads the font from the APK assets', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await nativeFontLoader.loadFont('NotoSansTC-Bold');

  expect(readFileAssets).toHaveBeenCalledWith(
    'fonts/NotoSansTC-Bold.ttf',
    'base64',
  );
});

test('iOS reads the font from the main bundle', async () => {
  await nativeFontLoader.loadFont('Inter-Bold');

  expect(readFile).toHaveBeenCalledWith(
    '/Shiftline.app/Inter-Bold.ttf',
    'base64',
  );
});

test('a font of several chunks is decoded exactly', async () => {
  const file = readFileSync('src/assets/fonts/Inter-Regular.ttf');
  jest.mocked(readFile).mockResolvedValueOnce(file.toString('base64'));

  const bytes = await nativeFontLoader.loadFont('Inter-Regular');

  expect(file.equals(bytes)).toBe(true);
});
