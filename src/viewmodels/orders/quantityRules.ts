import { i18next } from '../../i18n';
import { findQuantityFault, MAX_QTY } from '../../models/quantity';

/** Returns the react-hook-form rules of a quantity field. */
export function buildQuantityRules({ allowsZero = false } = {}) {
  return {
    validate(text: string): string | true {
      const fault = findQuantityFault(text, allowsZero);
      const limit = MAX_QTY.toLocaleString(i18next.language);
      return fault
        ? i18next.t(`orders.quantityFaults.${fault}`, { limit })
        : true;
    },
  };
}
