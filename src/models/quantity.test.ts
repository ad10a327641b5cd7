import openApi from '../../server/openapi.json';
import { findQuantityError, MAX_QTY } from './quantity';

test.each([
  [' ', 'missing'],
  ['0', 'zero'],
  ['-3', 'negative'],
  ['1.5', 'notWhole'],
  ['1,500', 'notWhole'],
  ['1e3', 'notWhole'],
  ['1000001', 'tooLarge'],
  ['1000000', undefined],
  [' 8 ', undefined],
])('the error of "%s" is %s', (text, expectedError) => {
  expect(findQuantityError(text)).toBe(expectedError);
});

test('zero is valid where it is allowed', () => {
  expect(findQuantityError('0', true)).toBeUndefined();
});

test('MAX_QTY equals the server limit', () => {
  const { qty } = openApi.components.schemas.OrderCreateBody.properties;

  expect(MAX_QTY).toBe(qty.maximum);
});
