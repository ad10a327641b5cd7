export const MM_PER_INCH = 25.4;
export const MM_PER_POINT = MM_PER_INCH / 72;

/** Keeps floating-point error from rounding equal fractions of a dot in different directions. */
const ROUNDING_EPSILON = 1e-6;

export function convertMmToDots(lengthMm: number, dpi: number): number {
  return Math.round((lengthMm * dpi) / MM_PER_INCH + ROUNDING_EPSILON);
}

export function convertDotsToMm(dotCount: number, dpi: number): number {
  return (dotCount * MM_PER_INCH) / dpi;
}

/** Rounds to the nearest whole number of dots, and to at least one. */
export function roundLengthToDots(lengthMm: number, dpi: number): number {
  return convertDotsToMm(Math.max(1, convertMmToDots(lengthMm, dpi)), dpi);
}
