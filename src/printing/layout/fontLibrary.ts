import type { Font, Glyph as FontGlyph } from 'fontkit';
import type { FontLoader, FontName } from '../../device/fontLoader';
import { parseFont } from './parseFont';

export type FontWeight = 'regular' | 'bold';

export type PrintFont = { name: FontName; bytes: Uint8Array; face: Font };

/** One character. `font` and `outline` are null when no bundled font has it. */
export type Glyph = {
  character: string;
  advanceEm: number;
  font: PrintFont | null;
  outline: FontGlyph | null;
};

export type FontLibrary = {
  /** Loads the fonts that `text` needs. The Chinese font is read only when Inter lacks a glyph. */
  loadGlyphs(text: string, weight: FontWeight): Promise<void>;
  /** Returns one glyph a character, with no kerning or ligatures. Call `loadGlyphs` first. */
  getGlyphs(text: string, weight: FontWeight): Glyph[];
};

const FONT_STACKS: Record<FontWeight, FontName[]> = {
  regular: ['Inter-Regular', 'NotoSansTC-Regular'],
  bold: ['Inter-Bold', 'NotoSansTC-Bold'],
};

/** Characters that layout adds: page numbers, and the ellipsis of truncated text. */
const GENERATED_CHARACTERS = '0123456789 …';
const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;
const SPACE_PATTERN = /[\p{Cc}\s]+/gu;

function splitCharacters(text: string): string[] {
  return Array.from(
    text
      .normalize('NFC')
      .replace(INVISIBLE_PATTERN, '')
      .replace(SPACE_PATTERN, ' '),
  );
}

/** The phone's fonts cannot be measured here, so this errs on the wide side for each script. */
function estimateAdvanceEm(character: string): number {
  if (/\p{Mn}/u.test(character)) {
    return 0;
  }
  if (/\p{So}/u.test(character)) {
    return 1.3;
  }
  return character >= '\u2e80' ? 1 : 0.68;
}

export function createFontLibrary(fontLoader: FontLoader): FontLibrary {
  const fonts = new Map<FontName, Promise<PrintFont>>();
  const glyphs = {
    regular: new Map<string, Glyph>(),
    bold: new Map<string, Glyph>(),
  };

  function loadFont(name: FontName): Promise<PrintFont> {
    let font = fonts.get(name);
    if (!font) {
      font = fontLoader
        .loadFont(name)
        .then(bytes => ({ name, bytes, face: parseFont(bytes) }));
      fonts.set(name, font);
      // A failed read is not cached, so that Retry reads the file again.
      font.catch(() => fonts.delete(name));
    }
    return font;
  }

  async function findGlyph(
    character: string,
    weight: FontWeight,
  ): Promise<Glyph> {
    const codePoint = character.codePointAt(0)!;
    for (const name of FONT_STACKS[weight]) {
      const font = await loadFont(name);
      if (font.face.hasGlyphForCodePoint(codePoint)) {
        const outline = font.face.glyphForCodePoint(codePoint);
        const advanceEm = outline.advanceWidth / font.face.unitsPerEm;
        return { character, advanceEm, font, outline };
      }
    }
    const advanceEm = estimateAdvanceEm(character);
    return { character, advanceEm, font: null, outline: null };
  }

  return {
    async loadGlyphs(text, weight) {
      const characters = new Set(splitCharacters(GENERATED_CHARACTERS + text));
      for (const character of characters) {
        if (!glyphs[weight].has(character)) {
          glyphs[weight].set(character, await findGlyph(character, weight));
        }
      }
    },

    getGlyphs(text, weight) {
      return splitCharacters(text).map(character => {
        const glyph = glyphs[weight].get(character);
        if (!glyph) {
          throw new Error(
            `loadGlyphs was not called for "${character}" (weight ${weight})`,
          );
        }
        return glyph;
      });
    },
  };
}
