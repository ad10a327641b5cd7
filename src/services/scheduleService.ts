import type {
  DaySchedule,
  Job,
  JobChanges,
  JobInput,
  Placement,
  ProductionLine,
} from '../models/schedule';
import type { Schemas } from '../models/schemas';
import { withIdempotencyKey, type ApiClient } from './apiClient';

export async function listLines(api: ApiClient): Promise<ProductionLine[]> {
  return (await api.get<Schemas['LineList']>('/production-lines')).data.items;
}

export async function getDaySchedule(
  api: ApiClient,
  date: string,
): Promise<DaySchedule> {
  return (await api.get('/schedule-jobs', { params: { date } })).data;
}

/** Returns the earliest gap of `durationMinutes` on any line. */
export async function findFreeInterval(
  api: ApiClient,
  params: { earliestStart: string; durationMinutes: number },
): Promise<Placement> {
  return (await api.get('/schedule-jobs/free-interval', { params })).data;
}

export async function createJob(
  api: ApiClient,
  input: JobInput,
  idempotencyKey: string,
): Promise<Job> {
  const options = withIdempotencyKey(idempotencyKey);
  return (await api.post('/schedule-jobs', input, options)).data;
}

export async function updateJob(
  api: ApiClient,
  jobId: string,
  changes: JobChanges,
): Promise<Job> {
  return (await api.patch(`/schedule-jobs/${jobId}`, changes)).data;
}

export async function deleteJob(api: ApiClient, jobId: string): Promise<void> {
  await api.delete(`/schedule-jobs/${jobId}`);
}
