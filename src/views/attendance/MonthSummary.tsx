import { useTranslation } from '../../i18n';
import type { AttendanceMonth } from '../../models/attendance';
import { Row } from '../../ui/Row';
import { SummaryCell } from '../../ui/SummaryCell';

type Props = { summary?: AttendanceMonth['summary'] };

const NO_VALUE = '–';

export function MonthSummary({ summary }: Props) {
  const { t } = useTranslation();
  const workedHours =
    summary &&
    t('attendance.hours', { hours: Math.floor(summary.workedMinutes / 60) });
  return (
    <Row testID="monthSummary">
      <SummaryCell
        label={t('attendance.days')}
        value={summary?.workedDayCount ?? NO_VALUE}
      />
      <SummaryCell
        label={t('attendance.workedTime')}
        value={workedHours ?? NO_VALUE}
      />
      <SummaryCell
        label={t('attendance.lateDays')}
        value={summary?.lateCount ?? NO_VALUE}
      />
      <SummaryCell
        label={t('attendance.missingDays')}
        value={summary?.missingCount ?? NO_VALUE}
      />
    </Row>
  );
}
