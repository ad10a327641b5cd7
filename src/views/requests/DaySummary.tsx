import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { AttendanceDay } from '../../models/attendance';
import { ListRow } from '../../ui/ListRow';
import { StatusPill } from '../../ui/StatusPill';
import {
  describeDayShift,
  describeDayTitle,
  listDayStatuses,
} from '../../viewmodels/attendance/describeDay';

/** A day's first and last punch, its shift and its most severe status. */
export function DaySummary({ day }: { day: AttendanceDay }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const status = listDayStatuses(day, t, formatter).at(0);
  const title = describeDayTitle(day, t, formatter);

  return (
    <ListRow
      title={title}
      subtitle={describeDayShift(day, t, formatter, title)}
      trailing={status && <StatusPill {...status} />}
    />
  );
}
