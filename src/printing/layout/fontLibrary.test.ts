import { fileFontLoader } from '../../../test/printing/fonts';
import { createFontLibrary } from './fontLibrary';

function createLibrary() {
  const loadFont = jest.fn(fileFontLoader.loadFont);
  return { loadFont, library: createFontLibrary({ loadFont }) };
}

test('Latin text does not load the Chinese font', async () => {
  const { loadFont, library } = createLibrary();

  await library.loadGlyphs('Müller – 12 × 40', 'regular');

  expect(loadFont.mock.calls).toEqual([['Inter-Regular']]);
});

test('each font is read once', async () => {
  const { loadFont, library } = createLibrary();

  await Promise.all([
    library.loadGlyphs('工', 'bold'),
    library.loadGlyphs('單', 'bold'),
  ]);

  expect(loadFont.mock.calls).toEqual([['Inter-Bold'], ['NotoSansTC-Bold']]);
});

test('a failed read is retried', async () => {
  const { loadFont, library } = createLibrary();
  loadFont.mockRejectedValueOnce(new Error('ENOMEM'));
  await expect(library.loadGlyphs('A', 'regular')).rejects.toThrow('ENOMEM');

  await library.loadGlyphs('A', 'regular');

  expect(library.getGlyphs('A', 'regular')[0].font?.name).toBe('Inter-Regular');
});
