import { createContext, useContext, useMemo } from 'react';
import { createFormatter, type Formatter } from './format';
import type { Language } from './language';
import { useTranslation } from '.';

/** The IANA time zone of the signed-in employee's company. */
export const TimeZoneContext = createContext('UTC');

export function useFormatter(): Formatter {
  const timeZone = useContext(TimeZoneContext);
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  return useMemo(
    () => createFormatter(timeZone, language, t),
    [timeZone, language, t],
  );
}
