import type { Schemas } from './schemas';

export type OrderSummary = Schemas['OrderSummary'];
export type OrderDetail = Schemas['OrderDetail'];
export type OrderStatus = Schemas['OrderStatus'];
export type OrderCounts = Schemas['OrderCounts'];
export type OrderInput = Schemas['OrderCreateBody'];
export type OrderChanges = Schemas['OrderUpdateBody'];
export type ProgressLogEntry = Schemas['ProgressLogEntry'];

export type OrderFilter = 'open' | 'unscheduled' | 'atRisk';
export type OrderCriteria = {
  status?: OrderStatus;
  filter?: OrderFilter;
  search?: string;
};
export type SuggestedField = 'customer' | 'product';

export const ORDER_STATUSES: readonly OrderStatus[] = [
  'received',
  'scheduled',
  'inProduction',
  'done',
  'cancelled',
];

export const MAX_ORDER_TEXT_LENGTH = 100;

export function containsSearchText(
  order: OrderSummary,
  search: string,
): boolean {
  const { number, customer, product } = order;
  return [number, shortenOrderNumber(number), customer, product].some(text =>
    text.toLowerCase().includes(search.toLowerCase()),
  );
}

/** `MO-2027-0042` becomes `MO-0042`, which fits a timeline column. */
export function shortenOrderNumber(orderNumber: string): string {
  return orderNumber.replace(/-\d{4}-/, '-');
}
