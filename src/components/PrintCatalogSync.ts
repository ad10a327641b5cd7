import { usePrintCatalog } from '../context/usePrintCatalog';

/** Mounted for the whole session, so that templates are cached before the phone goes offline. */
export function PrintCatalogSync(): null {
  usePrintCatalog();
  return null;
}
