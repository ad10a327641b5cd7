import type { AppEntry } from '../models/apps';
import type { Schemas } from '../models/schemas';
import type { ApiClient } from './apiClient';

/** Resolves to null when the app is not assigned to the employee's role. */
export async function findApp(
  api: ApiClient,
  appId: string,
): Promise<AppEntry | null> {
  const { items } = (await api.get<Schemas['AppList']>('/apps')).data;
  return items.find(app => app.id === appId) ?? null;
}
