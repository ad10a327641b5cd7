import type {
  PrintCatalog,
  PrintTemplate,
  PrintTemplateChanges,
} from '../models/printTemplate';
import type { ApiClient } from './apiClient';
import { syncPrintCatalog } from './printTemplateService';

const logo = { widthPx: 1, heightPx: 1, pngBase64: '' };

function buildTemplate(createdVersion: number, name: string) {
  return { id: `id${createdVersion}`, createdVersion, name } as PrintTemplate;
}

const cached: PrintCatalog = {
  version: 3,
  templates: [buildTemplate(1, 'A4'), buildTemplate(2, 'Label')],
  logo,
};

async function applyChanges(changes: Partial<PrintTemplateChanges>) {
  const data = {
    version: 4,
    isComplete: false,
    items: [],
    deletedIds: [],
    isLogoChanged: false,
    logo: null,
    ...changes,
  };
  const get = jest.fn(async () => ({ data }));
  const catalog = await syncPrintCatalog(
    { get } as unknown as ApiClient,
    cached,
  );
  return { get, catalog, names: catalog.templates.map(({ name }) => name) };
}

test('asks for changes since the cached version', async () => {
  const { get } = await applyChanges({});

  expect(get).toHaveBeenCalledWith('/print-templates', {
    params: { since: 3 },
  });
});

test('an edited template keeps its position', async () => {
  const { names } = await applyChanges({ items: [buildTemplate(1, 'Edited')] });

  expect(names).toEqual(['Edited', 'Label']);
});

test('a deleted template is removed', async () => {
  const { names } = await applyChanges({ deletedIds: ['id1'] });

  expect(names).toEqual(['Label']);
});

test('a complete list replaces the cache', async () => {
  const items = [buildTemplate(7, 'Restored')];

  const { catalog } = await applyChanges({ isComplete: true, items });

  expect(catalog).toEqual({ version: 4, templates: items, logo: null });
});

test('an unchanged logo is kept', async () => {
  expect((await applyChanges({})).catalog.logo).toBe(logo);
});

test('a removed logo is dropped', async () => {
  expect((await applyChanges({ isLogoChanged: true })).catalog.logo).toBeNull();
});
