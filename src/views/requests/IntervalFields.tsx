import { DateField } from '../../components/DateField';
import { TimeField } from '../../components/TimeField';
import { useTranslation } from '../../i18n';
import { FieldPair } from '../../ui/FieldPair';
import type { RequestFormViewModel } from '../../viewmodels/requests/useRequestFormViewModel';

export function IntervalFields({ form }: { form: RequestFormViewModel }) {
  const { t } = useTranslation();

  function renderFields(name: 'start' | 'end') {
    const value = form.values[name];
    return (
      <FieldPair
        isSecondNarrow
        error={form.getError(name)}
        first={
          <DateField
            label={t(`requests.form.${name}Date`)}
            value={value.date}
            invalid={form.hasError(name)}
            onChange={date => form.changeDate(name, date)}
          />
        }
        second={
          <TimeField
            label={t(`requests.form.${name}Time`)}
            value={value.time}
            invalid={form.hasError(name)}
            onChange={time => form.changeTime(name, time)}
          />
        }
      />
    );
  }

  return (
    <>
      {renderFields('start')}
      {renderFields('end')}
    </>
  );
}
