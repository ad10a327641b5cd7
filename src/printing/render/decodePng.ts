import type { RgbaImage } from './bitmap';

/** The PNG library is required on first use, to keep it out of startup. */
export function decodePng(bytes: Uint8Array): RgbaImage {
  const upng: typeof import('@cantoo/pdf-lib/upng').default = require('@cantoo/pdf-lib/upng');
  const image = upng.decode(new Uint8Array(bytes).buffer);
  const [firstFrame] = upng.toRGBA8(image);
  return {
    width: image.width,
    height: image.height,
    data: new Uint8Array(firstFrame),
  };
}
