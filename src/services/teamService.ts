import type { Team } from '../models/team';
import type { ApiClient } from './apiClient';

export async function getTeam(api: ApiClient): Promise<Team> {
  return (await api.get<Team>('/team')).data;
}
