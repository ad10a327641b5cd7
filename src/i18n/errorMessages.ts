import { ApiError, type ErrorParams } from '../models/apiError';
import type { en } from './en';
import { i18next } from '.';

type ErrorCode = keyof typeof en.errors;

/** Returns the text of `errors.<code>`, or of `errors.<fallbackCode>` for a code that this build does not know. */
export function translateErrorCode(
  { code, params }: { code: string; params: ErrorParams },
  fallbackCode: ErrorCode,
): string {
  return i18next.t(`errors.${code}`, {
    defaultValue: i18next.t(`errors.${fallbackCode}`),
    replace: params,
  });
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError
    ? translateErrorCode(error, 'unknown')
    : i18next.t('errors.unknown');
}
