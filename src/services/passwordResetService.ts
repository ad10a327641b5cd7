import type { Schemas } from '../models/schemas';
import type { ApiClient } from './apiClient';

export type ResetAccount = Schemas['PasswordResetBody'];

/** Succeeds whether or not the account exists. */
export async function requestResetLink(
  api: ApiClient,
  account: ResetAccount,
): Promise<void> {
  await api.post('/auth/password-reset', account);
}
