const ORDER_LINK_PATTERN =
  /^shiftline:\/\/orders\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\/?(?:[?#].*)?$/;

export function buildOrderLink(orderId: string): string {
  return `shiftline://orders/${orderId}`;
}

/** Returns the order's ID, or undefined if `url` is not an order link. */
export function parseOrderLink(url: string): string | undefined {
  return ORDER_LINK_PATTERN.exec(url.toLowerCase())?.[1];
}
