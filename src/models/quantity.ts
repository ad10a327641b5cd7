export const MAX_QTY = 1_000_000;

export type QuantityError =
  'missing' | 'notWhole' | 'negative' | 'zero' | 'tooLarge';

/** Returns why typed `text` is not a quantity, or undefined if it is one. */
export function findQuantityError(
  text: string,
  allowsZero = false,
): QuantityError | undefined {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return 'missing';
  }
  if (/^-\d/.test(trimmedText)) {
    return 'negative';
  }
  if (!/^\d+$/.test(trimmedText)) {
    return 'notWhole';
  }
  const quantity = Number(trimmedText);
  if (quantity === 0 && !allowsZero) {
    return 'zero';
  }
  return quantity > MAX_QTY ? 'tooLarge' : undefined;
}
