import type { AttendanceMonth } from '../models/attendance';
import type { ApiClient } from './apiClient';

/** `month` is `YYYY-MM`. Without `employeeId`, returns the caller's own month. */
export async function getAttendanceMonth(
  api: ApiClient,
  month: string,
  employeeId?: string,
): Promise<AttendanceMonth> {
  const params = { month, employeeId };
  return (await api.get<AttendanceMonth>('/attendance', { params })).data;
}
