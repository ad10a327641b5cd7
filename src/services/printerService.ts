import type { KeyValueStore } from '../device/keyValueStore';
import type { Printer } from '../models/printer';

/** Printers belong to the device, so the key has no account in it and survives sign-out. */
const STORAGE_KEY = 'printers';
const FORMAT_VERSION = 1;

export type SavedPrinters = {
  printers: Printer[];
  /** Printer IDs, from the most recently used. */
  recentPrinterIds: string[];
};

let lastUpdate: Promise<unknown> = Promise.resolve();

/** Rejects when the stored value is unreadable, so that no update overwrites it. */
export async function loadSavedPrinters(
  store: KeyValueStore,
): Promise<SavedPrinters> {
  const json = await store.getItem(STORAGE_KEY);
  if (json === null) {
    return { printers: [], recentPrinterIds: [] };
  }
  const { formatVersion, printers, recentPrinterIds } = JSON.parse(json);
  if (
    formatVersion !== FORMAT_VERSION ||
    !Array.isArray(printers) ||
    !Array.isArray(recentPrinterIds)
  ) {
    throw new Error(
      `Cannot read saved printers with formatVersion=${formatVersion}; expected ${FORMAT_VERSION}`,
    );
  }
  return { printers, recentPrinterIds };
}

/** Adds `printer`, or replaces the printer with its ID. */
export function savePrinter(
  store: KeyValueStore,
  printer: Printer,
): Promise<void> {
  return updateSavedPrinters(store, ({ printers }) => ({
    printers: printers.some(({ id }) => id === printer.id)
      ? printers.map(saved => (saved.id === printer.id ? printer : saved))
      : [...printers, printer],
  }));
}

export function updatePrinterIp(
  store: KeyValueStore,
  printerId: string,
  ip: string,
): Promise<void> {
  return updateSavedPrinters(store, ({ printers }) => ({
    printers: printers.map(saved =>
      saved.id === printerId ? { ...saved, ip } : saved,
    ),
  }));
}

export function deletePrinter(
  store: KeyValueStore,
  printerId: string,
): Promise<void> {
  return updateSavedPrinters(store, ({ printers, recentPrinterIds }) => ({
    printers: printers.filter(({ id }) => id !== printerId),
    recentPrinterIds: recentPrinterIds.filter(id => id !== printerId),
  }));
}

export function recordPrinterUse(
  store: KeyValueStore,
  printerId: string,
): Promise<void> {
  return updateSavedPrinters(store, ({ recentPrinterIds }) => ({
    recentPrinterIds: [
      printerId,
      ...recentPrinterIds.filter(id => id !== printerId),
    ],
  }));
}

export function resetSavedPrinters(store: KeyValueStore): Promise<void> {
  return store.removeItem(STORAGE_KEY);
}

/** Updates run one at a time, because a job can store a new IP address while the user saves. */
function updateSavedPrinters(
  store: KeyValueStore,
  getChanges: (saved: SavedPrinters) => Partial<SavedPrinters>,
): Promise<void> {
  const update = lastUpdate.then(async () => {
    const saved = await loadSavedPrinters(store);
    await store.setItem(
      STORAGE_KEY,
      JSON.stringify({
        formatVersion: FORMAT_VERSION,
        ...saved,
        ...getChanges(saved),
      }),
    );
  });
  lastUpdate = update.catch(() => undefined);
  return update;
}
