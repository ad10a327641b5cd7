import type { ResetAccount } from '../models/session';
import type { ApiClient } from './apiClient';

/** Succeeds whether or not the account exists. */
export async function requestResetLink(
  api: ApiClient,
  account: ResetAccount,
): Promise<void> {
  await api.post('/auth/password-reset', account);
}
