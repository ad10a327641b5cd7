import { useTranslation } from '../../i18n';
import { EmptyList } from '../../ui/EmptyList';

export function NoLines() {
  const { t } = useTranslation();
  return (
    <EmptyList
      icon="columns"
      title={t('schedule.noLinesTitle')}
      message={t('schedule.noLinesMessage')}
    />
  );
}
