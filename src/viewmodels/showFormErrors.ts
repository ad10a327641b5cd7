import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { getErrorMessage, translateErrorCode } from '../i18n/errorMessages';
import { ApiError } from '../models/apiError';

/** Shows the server's errors at their fields, or as `errors.root` when none names a field of `form`. */
export function showFormErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
): void {
  const fieldErrors =
    error instanceof ApiError
      ? error.fields.filter(({ field }) => field in form.getValues())
      : [];

  for (const fieldError of fieldErrors) {
    form.setError(fieldError.field as Path<Values>, {
      message: translateErrorCode(fieldError, 'invalidValue'),
    });
  }
  if (fieldErrors.length === 0) {
    form.setError('root', { message: getErrorMessage(error) });
  }
}
