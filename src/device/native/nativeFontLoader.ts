import { Buffer } from 'buffer';
import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { FontLoader } from '../fontLoader';

/** A multiple of 4, so that each chunk is valid base64. */
const BASE64_CHUNK_LENGTH = 256 * 1024;

export const nativeFontLoader: FontLoader = {
  async loadFont(name) {
    const base64 =
      Platform.OS === 'android'
        ? await readFileAssets(`fonts/${name}.ttf`, 'base64')
        : await readFile(`${MainBundlePath}/${name}.ttf`, 'base64');
    return decodeInChunks(base64);
  },
};

/** The Chinese font takes most of a second to decode on Hermes, so this yields between chunks. */
async function decodeInChunks(base64: string): Promise<Uint8Array> {
  const bytes = new Uint8Array(Math.ceil((base64.length * 3) / 4));
  let byteCount = 0;
  for (let index = 0; index < base64.length; index += BASE64_CHUNK_LENGTH) {
    const chunk = Buffer.from(
      base64.slice(index, index + BASE64_CHUNK_LENGTH),
      'base64',
    );
    bytes.set(chunk, byteCount);
    byteCount += chunk.length;
    await new Promise<void>(resolve => setTimeout(resolve, 0));
  }
  return bytes.subarray(0, byteCount);
}
