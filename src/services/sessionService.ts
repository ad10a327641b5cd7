import type {
  Credentials,
  PasswordChange,
  Profile,
  Session,
} from '../models/session';
import type { ApiClient } from './apiClient';

export async function createSession(
  api: ApiClient,
  credentials: Credentials,
): Promise<Session> {
  return (await api.post<Session>('/auth/login', credentials)).data;
}

export async function revokeSession(api: ApiClient): Promise<void> {
  await api.post('/auth/logout');
}

/** Revokes every session of the employee and returns a new one. */
export async function updatePassword(
  api: ApiClient,
  change: PasswordChange,
): Promise<Session> {
  return (await api.post<Session>('/auth/password', change)).data;
}

export async function getProfile(api: ApiClient): Promise<Profile> {
  return (await api.get<Profile>('/me')).data;
}
