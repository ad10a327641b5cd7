import type { Font } from 'fontkit';

/**
 * Parses a TrueType file. fontkit is required here, on first use, to keep it out of startup and
 * because it constructs a TextDecoder as it loads, which Hermes lacks.
 */
export function parseFont(bytes: Uint8Array): Font {
  if (!('TextDecoder' in globalThis)) {
    require('@kayahr/text-encoding/encodings/utf-16be');
    require('@kayahr/text-encoding/encodings/windows-1252');
    const polyfill = require('@kayahr/text-encoding/no-encodings');
    Object.assign(globalThis, { TextDecoder: polyfill.TextDecoder });
  }
  const fontkit: typeof import('fontkit/core') = require('fontkit/core');
  fontkit.registerFormat(require('fontkit/formats/TTFFont').TTFFont);
  return fontkit.create(bytes) as Font;
}
