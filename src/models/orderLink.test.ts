import { buildOrderLink, parseOrderLink } from './orderLink';

const ORDER_ID = '3f2b8c1e-5d4a-4b6f-9a7e-0c1d2e3f4a5b';
const LINK = buildOrderLink(ORDER_ID);

test.each([LINK, LINK.toUpperCase(), `${LINK}/`, `${LINK}?source=camera`])(
  'reads the order ID from %s',
  url => {
    expect(parseOrderLink(url)).toBe(ORDER_ID);
  },
);

test.each([
  'shiftline://orders/',
  'shiftline://orders/counts',
  `${LINK}/cancel`,
  `shiftline://requests/${ORDER_ID}`,
  `https://orders/${ORDER_ID}`,
])('rejects %s', url => {
  expect(parseOrderLink(url)).toBeUndefined();
});
