import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { Punch } from '../../models/attendance';
import { ListRow } from '../../ui/ListRow';
import { Typography } from '../../ui/Typography';

type Props = { punch: Punch; workDate: string };

export function PunchRow({
  punch: { kind, source, serverTime },
  workDate,
}: Props) {
  const { t } = useTranslation();
  const { formatDate, formatTime, toIsoDate } = useFormatter();
  const sourceText = t(`attendance.source.${source}`);
  const isOnWorkDate = toIsoDate(serverTime) === workDate;

  return (
    <ListRow
      icon={kind === 'in' ? 'log-in' : 'log-out'}
      title={t(`attendance.punch.${kind}`)}
      subtitle={
        isOnWorkDate ? sourceText : `${formatDate(serverTime)} · ${sourceText}`
      }
      trailing={
        <Typography variant="title" tabular>
          {formatTime(serverTime)}
        </Typography>
      }
    />
  );
}
