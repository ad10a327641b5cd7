import type { AppNotification } from '../models/notification';
import type { Page } from '../models/remoteState';
import type { ApiClient } from './apiClient';

export async function listNotifications(
  api: ApiClient,
  params: { cursor?: string; limit?: number },
): Promise<Page<AppNotification>> {
  return (await api.get<Page<AppNotification>>('/notifications', { params }))
    .data;
}

export async function markNotificationsRead(api: ApiClient): Promise<void> {
  await api.post('/notifications/read');
}
