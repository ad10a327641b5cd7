import type { FontLoader } from '../../../src/device/fontLoader';

export const httpFontLoader: FontLoader = {
  async loadFont(name) {
    const response = await fetch(`/fonts/${name}.ttf`);
    if (!response.ok) {
      throw new Error(`GET ${response.url} returned ${response.status}`);
    }
    return new Uint8Array(await response.arrayBuffer());
  },
};
