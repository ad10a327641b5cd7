import type { Today } from '../models/today';
import type { ApiClient } from './apiClient';

export async function getToday(api: ApiClient): Promise<Today> {
  return (await api.get<Today>('/home/today')).data;
}
