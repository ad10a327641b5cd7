import type {
  PrintCatalog,
  PrintTemplateChanges,
} from '../models/printTemplate';
import type { ApiClient } from './apiClient';

const EMPTY_CATALOG: PrintCatalog = { version: 0, templates: [], logo: null };

/** Downloads only what changed since `cached`, and returns the updated catalog. */
export async function syncPrintCatalog(
  api: ApiClient,
  cached: PrintCatalog = EMPTY_CATALOG,
): Promise<PrintCatalog> {
  const { data: changes } = await api.get<PrintTemplateChanges>(
    '/print-templates',
    {
      params: { since: cached.version },
    },
  );
  const base = changes.isComplete ? EMPTY_CATALOG : cached;
  const staleIds = [
    ...changes.deletedIds,
    ...changes.items.map(({ id }) => id),
  ];
  return {
    version: changes.version,
    templates: base.templates
      .filter(({ id }) => !staleIds.includes(id))
      .concat(changes.items)
      .sort((first, second) => first.createdVersion - second.createdVersion),
    logo: changes.isLogoChanged ? changes.logo : base.logo,
  };
}
