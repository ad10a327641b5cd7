import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../keyValueStore';

/** At most 1.5 MB of UTF-8. */
export const MAX_CHUNK_LENGTH = 500_000;

const INDEX_SEPARATOR = '#';
const HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]/;

function getChunkKey(key: string, index: number): string {
  return `${key}${INDEX_SEPARATOR}${index}`;
}

function getValueKey(chunkKey: string): string {
  return chunkKey.slice(0, chunkKey.lastIndexOf(INDEX_SEPARATOR));
}

function splitIntoChunks(value: string): string[] {
  const chunks = [];
  for (let start = 0; start < value.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive the conversion to UTF-8.
    if (HIGH_SURROGATE_PATTERN.test(value.charAt(end - 1))) {
      end--;
    }
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

/**
 * Android cannot read a database row above 2 MB, which the offline cache can exceed.
 * Each value is stored as numbered chunks, and an empty chunk marks its end.
 */
export function createChunkedKeyValueStore(
  storage: AsyncStorage,
): KeyValueStore {
  return {
    async getItem(key) {
      const chunks = [];
      let chunk = await storage.getItem(getChunkKey(key, 0));
      while (chunk) {
        chunks.push(chunk);
        chunk = await storage.getItem(getChunkKey(key, chunks.length));
      }
      return chunk === null ? null : chunks.join('');
    },

    setItem(key, value) {
      const entries = [...splitIntoChunks(value), ''].map((chunk, index) => [
        getChunkKey(key, index),
        chunk,
      ]);
      return storage.setMany(Object.fromEntries(entries));
    },

    async removeItem(key) {
      const chunkKeys = await storage.getAllKeys();
      await storage.removeMany(
        chunkKeys.filter(chunkKey => getValueKey(chunkKey) === key),
      );
    },

    async getAllKeys() {
      return [...new Set((await storage.getAllKeys()).map(getValueKey))];
    },
  };
}
