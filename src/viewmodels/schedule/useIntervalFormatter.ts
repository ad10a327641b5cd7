import { useFormatter } from '../../i18n/useFormatter';
import type { Placement } from '../../models/schedule';

/** Returns a function that formats `Mon 11 Jan, 08:00 – 12:00`, omitting a date that repeats or equals `knownDate`. */
export function useIntervalFormatter() {
  const { toIsoDate, formatTime, formatDateTime } = useFormatter();

  return function formatInterval(
    { start, end }: Placement,
    knownDate?: string,
  ): string {
    const startDate = toIsoDate(start);
    const formatStart = startDate === knownDate ? formatTime : formatDateTime;
    const formatEnd =
      toIsoDate(end) === startDate ? formatTime : formatDateTime;
    return `${formatStart(start)} – ${formatEnd(end)}`;
  };
}
