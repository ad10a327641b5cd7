import { i18next } from '../../i18n';
import { findQuantityError, MAX_QTY } from '../../models/quantity';

/** Returns the react-hook-form rules of a quantity field. */
export function buildQuantityRules({ allowsZero = false } = {}) {
  return {
    validate(text: string): string | true {
      const error = findQuantityError(text, allowsZero);
      const limit = MAX_QTY.toLocaleString(i18next.language);
      return error
        ? i18next.t(`orders.quantityErrors.${error}`, { limit })
        : true;
    },
  };
}
