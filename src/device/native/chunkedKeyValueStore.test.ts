import { createMemoryKeyValueStore } from '../../../test/fakes/createMemoryKeyValueStore';
import {
  createChunkedKeyValueStore,
  MAX_CHUNK_LENGTH,
} from './chunkedKeyValueStore';

const MAX_ROW_BYTE_COUNT = 2_000_000;
const LONG_VALUE = '班'.repeat(MAX_CHUNK_LENGTH * 2 + 1);

/** Like the native module, the fake stores UTF-8. */
function createStore() {
  const storage = createMemoryKeyValueStore();
  const store = createChunkedKeyValueStore({
    ...storage,
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) =>
        storage.setItem(key, Buffer.from(value).toString()),
      ),
    removeMany: async keys => keys.forEach(storage.removeItem),
  });
  return { store, rows: storage.entries };
}

test.each([
  ['an empty value', ''],
  ['a value of several chunks', LONG_VALUE],
  ['an emoji on a chunk boundary', `${'a'.repeat(MAX_CHUNK_LENGTH - 1)}😀`],
])('returns %s unchanged', async (_name, value) => {
  const { store } = createStore();

  await store.setItem('queries', value);

  expect((await store.getItem('queries')) === value).toBe(true);
});

test('returns null for a missing key', async () => {
  expect(await createStore().store.getItem('queries')).toBeNull();
});

test("keeps each row within Android's limit", async () => {
  const { store, rows } = createStore();

  await store.setItem('queries', LONG_VALUE);

  const byteCounts = [...rows.values()].map(row => Buffer.byteLength(row));
  expect(Math.max(...byteCounts)).toBeLessThan(MAX_ROW_BYTE_COUNT);
});

test('replaces a long value with a short one', async () => {
  const { store } = createStore();
  await store.setItem('queries', LONG_VALUE);

  await store.setItem('queries', 'short');

  expect(await store.getItem('queries')).toBe('short');
});

test('lists a key once', async () => {
  const { store } = createStore();

  await store.setItem('queries', LONG_VALUE);

  expect(await store.getAllKeys()).toEqual(['queries']);
});

test('removes every chunk, also those of an earlier, longer value', async () => {
  const { store, rows } = createStore();
  await store.setItem('queries', LONG_VALUE);
  await store.setItem('queries', 'short');

  await store.removeItem('queries');

  expect(rows.size).toBe(0);
});
