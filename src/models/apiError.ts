export type ErrorParams = Record<string, unknown>;

export type FieldError = { field: string; code: string; params: ErrorParams };

type ErrorDetails = { fields?: FieldError[]; params?: ErrorParams };

/**
 * A failed API call. `code` is the server's error code, or one of:
 * `offline` (the request was not sent), `timeout` and `unreachable` (no
 * response arrived) and `unexpectedResponse` (not the server's error shape).
 */
export class ApiError extends Error {
  readonly fields: FieldError[];
  readonly params: ErrorParams;

  constructor(
    readonly code: string,
    { fields = [], params = {} }: ErrorDetails = {},
  ) {
    super(`API call failed with code ${code}`);
    this.fields = fields;
    this.params = params;
  }

  /** True when the server may have processed the request. */
  get isOutcomeUnknown(): boolean {
    return [
      'timeout',
      'unreachable',
      'unexpectedResponse',
      'serviceUnavailable',
    ].includes(this.code);
  }
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
