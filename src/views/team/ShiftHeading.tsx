import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import { SectionTitle } from '../../ui/SectionTitle';
import { Typography } from '../../ui/Typography';
import type { ShiftGroup } from '../../viewmodels/team/groupByShift';

export function ShiftHeading({ group: { shift } }: { group: ShiftGroup }) {
  const { t } = useTranslation();
  const { formatTimeRange, formatWeekday } = useFormatter();

  if (!shift) {
    return <SectionTitle title={t('team.statuses.noShift')} />;
  }
  return (
    <SectionTitle
      title={shift.name}
      trailing={
        <Typography variant="footnote">
          {formatWeekday(shift.date)} {formatTimeRange(shift.start, shift.end)}
        </Typography>
      }
    />
  );
}
