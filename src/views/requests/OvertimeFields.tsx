import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { RequestFormViewModel } from '../../viewmodels/requests/useRequestFormViewModel';
import { FactRow } from './FactRow';
import { IntervalFields } from './IntervalFields';

export function OvertimeFields({ form }: { form: RequestFormViewModel }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();

  return (
    <>
      <IntervalFields form={form} />
      {form.overtimeMinutes > 0 && (
        <FactRow
          label={t('requests.form.duration')}
          value={formatDuration(form.overtimeMinutes)}
        />
      )}
    </>
  );
}
