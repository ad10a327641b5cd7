import { DateField } from '../../components/DateField';
import { TimeField } from '../../components/TimeField';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import { ChipGroup } from '../../ui/ChipGroup';
import { FieldLayout } from '../../ui/FieldLayout';
import { FieldPair } from '../../ui/FieldPair';
import type { RequestFormViewModel } from '../../viewmodels/requests/useRequestFormViewModel';
import { DaySummary } from './DaySummary';

export function MissedPunchFields({ form }: { form: RequestFormViewModel }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { workDate, punchKind, start } = form.values;

  return (
    <>
      <FieldLayout label={t('requests.form.punchKind')}>
        <ChipGroup
          label={t('requests.form.punchKind')}
          options={[
            { value: 'in', icon: 'log-in', label: t('requests.punchKinds.in') },
            {
              value: 'out',
              icon: 'log-out',
              label: t('requests.punchKinds.out'),
            },
          ]}
          selectedValue={punchKind}
          onSelect={kind => form.changeValues({ punchKind: kind })}
        />
      </FieldLayout>
      <FieldPair
        isSecondNarrow
        error={form.getError('workDate') ?? form.getError('start')}
        hint={
          start.date === workDate
            ? undefined
            : t('requests.form.onDate', { date: formatDate(start.date) })
        }
        first={
          <DateField
            label={t('requests.form.workDate')}
            value={workDate}
            invalid={form.hasError('workDate')}
            maximumDate={form.today}
            onChange={form.changeWorkDate}
          />
        }
        second={
          <TimeField
            label={t('requests.time')}
            value={start.time}
            invalid={form.hasError('start')}
            onChange={time => form.changeTime('start', time)}
          />
        }
      />
      {form.day && <DaySummary day={form.day} />}
    </>
  );
}
