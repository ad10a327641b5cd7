import { useRequestFormatter } from '../../context/useRequestFormatter';
import { useTranslation } from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessages';
import { ApiError } from '../../models/apiError';
import type { RequestSummary } from '../../models/employeeRequest';

type OverlapParams = Pick<RequestSummary, 'type' | 'status' | 'start' | 'end'>;

type BalanceParams = {
  leaveKind: string;
  year: number;
  remainingMinutes: number;
  requestedMinutes: number;
};

/** Returns `getErrorMessage`, extended to name an overlapping request and a remaining balance. */
export function useRequestErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const { formatLeave, formatPeriod } = useRequestFormatter();

  return function getRequestErrorMessage(error) {
    if (error instanceof ApiError && error.code === 'requestOverlap') {
      const other = error.params as OverlapParams;
      return t('requests.errorDetails.overlap', {
        type: t(`requests.types.${other.type}`),
        status: t(`requests.statuses.${other.status}`),
        period: formatPeriod(other),
      });
    }
    if (error instanceof ApiError && error.code === 'balanceExceeded') {
      const balance = error.params as BalanceParams;
      return t('requests.errorDetails.balance', {
        leaveKind: balance.leaveKind,
        year: balance.year,
        remaining: formatLeave(balance.remainingMinutes),
        requested: formatLeave(balance.requestedMinutes),
      });
    }
    return getErrorMessage(error);
  };
}
