import { containsSearchText, type OrderSummary } from './order';

const order = {
  number: 'MO-2027-0042',
  customer: 'Metro Carts',
  product: '六角螺絲',
} as OrderSummary;

test.each([
  ['2027-0042', true],
  ['mo-0042', true],
  ['METRO', true],
  ['螺絲', true],
  ['Harbor', false],
])('containsSearchText with %j returns %s', (search, expected) => {
  expect(containsSearchText(order, search)).toBe(expected);
});
