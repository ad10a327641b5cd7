import { ApiError } from '../models/apiError';
import type { Punch, PunchInput } from '../models/attendance';
import { withIdempotencyKey, type ApiClient } from './apiClient';
import { getToday } from './todayService';

// The server rejects a repeat within this time, so a punch this recent stands for the new one.
const DUPLICATE_WINDOW_MS = 60_000;

/**
 * Records a punch. After a lost response it reloads Today, and rejects with
 * `punchNotStored` if the punch is absent or `punchUnconfirmed` if that fails too.
 */
export async function createPunch(
  api: ApiClient,
  input: PunchInput,
  idempotencyKey: string,
): Promise<Punch> {
  const sentAt = Date.now();
  try {
    return (
      await api.post<Punch>(
        '/punches',
        input,
        withIdempotencyKey(idempotencyKey),
      )
    ).data;
  } catch (error) {
    if (error instanceof ApiError && error.isOutcomeUnknown) {
      return findStoredPunch(api, input, sentAt);
    }
    throw error;
  }
}

async function findStoredPunch(
  api: ApiClient,
  { kind }: PunchInput,
  sentAt: number,
): Promise<Punch> {
  const { lastPunch, serverTime } = await getToday(api).catch(() => {
    throw new ApiError('punchUnconfirmed');
  });
  // Durations are compared, because the phone's clock may differ from the server's.
  const maxAgeMs = Date.now() - sentAt + DUPLICATE_WINDOW_MS;
  if (
    lastPunch?.kind === kind &&
    Date.parse(serverTime) - Date.parse(lastPunch.serverTime) < maxAgeMs
  ) {
    return lastPunch;
  }
  throw new ApiError('punchNotStored');
}
