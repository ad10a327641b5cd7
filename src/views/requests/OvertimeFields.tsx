import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { RequestFormViewModel } from '../../viewmodels/requests/useRequestFormViewModel';
import { IntervalFields } from './IntervalFields';
import { LabeledValue } from './LabeledValue';

export function OvertimeFields({ form }: { form: RequestFormViewModel }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();

  return (
    <>
      <IntervalFields form={form} />
      {form.overtimeMinutes > 0 && (
        <LabeledValue
          label={t('requests.form.duration')}
          value={formatDuration(form.overtimeMinutes)}
        />
      )}
    </>
  );
}
