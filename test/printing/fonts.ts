import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { FontLoader } from '../../src/device/fontLoader';
import { createFontLibrary } from '../../src/printing/layout/fontLibrary';

const FONT_DIRECTORY = 'src/assets/fonts';

export const fileFontLoader: FontLoader = {
  loadFont: async name =>
    new Uint8Array(readFileSync(path.join(FONT_DIRECTORY, `${name}.ttf`))),
};

export function createTestFontLibrary() {
  return createFontLibrary(fileFontLoader);
}
