import { createMemoryKeyValueStore } from '../../test/fakes/createMemoryKeyValueStore';
import { buildPrinter } from '../../test/printers/builders';
import {
  deletePrinter,
  loadSavedPrinters,
  recordPrinterUse,
  savePrinter,
} from './printerService';

const first = buildPrinter({ name: 'first' });
const second = buildPrinter({ name: 'second' });

test('printers are stored with a format version', async () => {
  const store = createMemoryKeyValueStore();
  await savePrinter(store, first);
  expect(JSON.parse(await store.getItem('printers'))).toMatchObject({
    formatVersion: 1,
    printers: [first],
  });
});

test('simultaneous saves keep both printers', async () => {
  const store = createMemoryKeyValueStore();
  await Promise.all([savePrinter(store, first), savePrinter(store, second)]);
  expect((await loadSavedPrinters(store)).printers).toEqual([first, second]);
});

test('saving a printer again replaces it', async () => {
  const store = createMemoryKeyValueStore();
  await savePrinter(store, first);
  await savePrinter(store, { ...first, port: 9101 });
  expect((await loadSavedPrinters(store)).printers).toEqual([
    { ...first, port: 9101 },
  ]);
});

test('the last used printer is listed first and once', async () => {
  const store = createMemoryKeyValueStore();
  await Promise.all(
    ['first', 'second', 'first'].map(id => recordPrinterUse(store, id)),
  );
  expect((await loadSavedPrinters(store)).recentPrinterIds).toEqual([
    'first',
    'second',
  ]);
});

test('deleting a printer removes every reference to it', async () => {
  const store = createMemoryKeyValueStore();
  await savePrinter(store, first);
  await recordPrinterUse(store, first.id);
  await deletePrinter(store, first.id);
  expect(await loadSavedPrinters(store)).toEqual({
    printers: [],
    recentPrinterIds: [],
  });
});

test.each([
  '{"formatVersion":2,"printers":[],"recentPrinterIds":[]}',
  '{"formatVersion":1',
  'null',
])('the unreadable value %s is not overwritten', async json => {
  const store = createMemoryKeyValueStore({ printers: json });
  await expect(savePrinter(store, first)).rejects.toThrow();
  expect(await store.getItem('printers')).toBe(json);
});
