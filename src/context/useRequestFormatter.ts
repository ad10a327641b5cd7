import { useMemo } from 'react';
import { useTranslation } from '../i18n';
import {
  createRequestFormatter,
  type RequestFormatter,
} from '../i18n/requestFormat';
import { useFormatter } from '../i18n/useFormatter';
import { useProfile } from './ProfileProvider';

export function useRequestFormatter(): RequestFormatter {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { standardDayMinutes } = useProfile().company;
  return useMemo(
    () => createRequestFormatter(formatter, t, standardDayMinutes),
    [formatter, t, standardDayMinutes],
  );
}
