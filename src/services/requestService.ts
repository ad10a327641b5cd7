import type {
  LeaveBalance,
  LeavePeriod,
  LeavePreview,
  RequestDecision,
  RequestDetail,
  RequestFilter,
  RequestInput,
  RequestSummary,
} from '../models/employeeRequest';
import type { Page } from '../models/remoteState';
import { withIdempotencyKey, type ApiClient } from './apiClient';

export async function listRequests(
  api: ApiClient,
  filter: RequestFilter,
  cursor?: string,
): Promise<Page<RequestSummary>> {
  const params = { ...filter, cursor };
  return (await api.get<Page<RequestSummary>>('/requests', { params })).data;
}

export async function getRequest(
  api: ApiClient,
  requestId: string,
): Promise<RequestDetail> {
  return (await api.get<RequestDetail>(`/requests/${requestId}`)).data;
}

export async function submitRequest(
  api: ApiClient,
  input: RequestInput,
  idempotencyKey: string,
): Promise<RequestDetail> {
  const options = withIdempotencyKey(idempotencyKey);
  return (await api.post<RequestDetail>('/requests', input, options)).data;
}

export async function decideRequest(
  api: ApiClient,
  requestId: string,
  decision: RequestDecision,
): Promise<RequestDetail> {
  const path = `/requests/${requestId}/decision`;
  return (await api.post<RequestDetail>(path, decision)).data;
}

export async function withdrawRequest(
  api: ApiClient,
  requestId: string,
): Promise<RequestDetail> {
  return (await api.post<RequestDetail>(`/requests/${requestId}/withdraw`))
    .data;
}

export async function markRequestRead(
  api: ApiClient,
  requestId: string,
): Promise<void> {
  await api.post(`/requests/${requestId}/read`);
}

/** Returns this year's balance of each active leave kind. */
export async function listLeaveBalances(
  api: ApiClient,
): Promise<LeaveBalance[]> {
  return (await api.get<{ items: LeaveBalance[] }>('/leave-balances')).data
    .items;
}

export async function previewLeave(
  api: ApiClient,
  leaveKind: string,
  period: LeavePeriod,
): Promise<LeavePreview> {
  const params = { leaveKind, ...period };
  return (await api.get<LeavePreview>('/leave-preview', { params })).data;
}
