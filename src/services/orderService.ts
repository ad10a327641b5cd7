import type {
  OrderChanges,
  OrderCounts,
  OrderCriteria,
  OrderDetail,
  OrderInput,
  OrderSummary,
  ProgressLogEntry,
  SuggestedField,
} from '../models/order';
import type { Page } from '../models/remoteState';
import type { Schemas } from '../models/schemas';
import { withIdempotencyKey, type ApiClient } from './apiClient';

export async function listOrders(
  api: ApiClient,
  criteria: OrderCriteria,
  cursor?: string,
): Promise<Page<OrderSummary>> {
  return (await api.get('/orders', { params: { ...criteria, cursor } })).data;
}

export async function getOrderCounts(api: ApiClient): Promise<OrderCounts> {
  return (await api.get('/orders/counts')).data;
}

export async function listSuggestions(
  api: ApiClient,
  field: SuggestedField,
  search: string,
): Promise<string[]> {
  const response = await api.get<Schemas['OrderSuggestionList']>(
    '/orders/suggestions',
    { params: { field, search } },
  );
  return response.data.items;
}

export async function getOrder(
  api: ApiClient,
  orderId: string,
): Promise<OrderDetail> {
  return (await api.get(`/orders/${orderId}`)).data;
}

export async function createOrder(
  api: ApiClient,
  input: OrderInput,
  idempotencyKey: string,
): Promise<OrderDetail> {
  const options = withIdempotencyKey(idempotencyKey);
  return (await api.post('/orders', input, options)).data;
}

export async function updateOrder(
  api: ApiClient,
  orderId: string,
  changes: OrderChanges,
): Promise<OrderDetail> {
  return (await api.patch(`/orders/${orderId}`, changes)).data;
}

export async function cancelOrder(
  api: ApiClient,
  orderId: string,
): Promise<OrderDetail> {
  return (await api.post(`/orders/${orderId}/cancel`)).data;
}

export async function addBatch(
  api: ApiClient,
  orderId: string,
  qty: number,
  idempotencyKey: string,
): Promise<OrderDetail> {
  const options = withIdempotencyKey(idempotencyKey);
  return (await api.post(`/orders/${orderId}/progress`, { qty }, options)).data;
}

export async function listProgressEntries(
  api: ApiClient,
  orderId: string,
  cursor?: string,
): Promise<Page<ProgressLogEntry>> {
  const options = { params: { cursor } };
  return (await api.get(`/orders/${orderId}/progress`, options)).data;
}
