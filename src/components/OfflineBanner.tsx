import { useTranslation } from '../i18n';
import { useFormatter } from '../i18n/useFormatter';
import { Notice } from '../ui/Notice';
import { Typography } from '../ui/Typography';

type Props = { updatedAt?: number };

export function OfflineBanner({ updatedAt }: Props) {
  const { t } = useTranslation();
  const { toIsoDate, formatTime, formatDateTime } = useFormatter();

  function formatLastUpdate(time: number): string {
    const isToday = toIsoDate(time) === toIsoDate(Date.now());
    return t('common.lastUpdated', {
      time: isToday ? formatTime(time) : formatDateTime(time),
    });
  }

  return (
    <Notice
      tone="warning"
      icon="wifi-off"
      text={
        <>
          <Typography variant="label" color="warning">
            {t('common.offline')}
          </Typography>
          {updatedAt !== undefined && (
            <Typography variant="footnote" color="warning">
              {` · ${formatLastUpdate(updatedAt)}`}
            </Typography>
          )}
        </>
      }
    />
  );
}
