import { DateField } from '../../components/DateField';
import { RemoteStatus } from '../../components/RemoteStatus';
import { useTranslation } from '../../i18n';
import { ChipGroup } from '../../ui/ChipGroup';
import { FieldLayout } from '../../ui/FieldLayout';
import { FieldPair } from '../../ui/FieldPair';
import { Notice } from '../../ui/Notice';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SkeletonFields } from '../../ui/SkeletonFields';
import type { RequestFormViewModel } from '../../viewmodels/requests/useRequestFormViewModel';
import { IntervalFields } from './IntervalFields';
import { LeaveKindField } from './LeaveKindField';
import { LeavePreviewBox } from './LeavePreviewBox';

type Props = { form: RequestFormViewModel };

const HALVES = ['firstHalf', 'secondHalf'] as const;

export function LeaveFields({ form }: Props) {
  const { t } = useTranslation();
  const { values, balances, preview } = form;
  const { leaveSpan } = values;
  const isHalfShift = leaveSpan === 'firstHalf' || leaveSpan === 'secondHalf';
  const hasPeriodError = (
    ['workDate', 'lastWorkDate', 'start', 'end'] as const
  ).some(form.hasError);

  if (!balances.data) {
    return (
      <RemoteStatus query={balances} skeleton={<SkeletonFields count={3} />} />
    );
  }
  if (balances.data.length === 0) {
    return <Notice tone="warning" text={t('requests.form.noLeaveKinds')} />;
  }
  return (
    <>
      <LeaveKindField
        leaveKinds={balances.data.map(({ leaveKind }) => leaveKind)}
        value={values.leaveKind}
        error={form.getError('leaveKind')}
        onChange={leaveKind => form.changeValues({ leaveKind })}
      />
      <FieldLayout label={t('requests.form.length')}>
        <ChipGroup
          label={t('requests.form.length')}
          options={[
            {
              value: 'wholeShifts',
              label: t('requests.form.lengths.wholeShifts'),
            },
            {
              value: isHalfShift ? leaveSpan : 'firstHalf',
              label: t('requests.form.lengths.halfShift'),
            },
            {
              value: 'exactTimes',
              label: t('requests.form.lengths.exactTimes'),
            },
          ]}
          selectedValue={leaveSpan}
          onSelect={form.changeLeaveSpan}
        />
      </FieldLayout>
      {leaveSpan === 'wholeShifts' && <WholeShiftFields form={form} />}
      {isHalfShift && <HalfShiftFields form={form} />}
      {leaveSpan === 'exactTimes' && <IntervalFields form={form} />}
      {preview && !hasPeriodError && <LeavePreviewBox preview={preview} />}
    </>
  );
}

function WholeShiftFields({ form }: Props) {
  const { t } = useTranslation();
  const { workDate, lastWorkDate } = form.values;
  return (
    <FieldPair
      error={form.getError('workDate') ?? form.getError('lastWorkDate')}
      first={
        <DateField
          label={t('requests.form.firstDay')}
          invalid={form.hasError('workDate')}
          value={workDate}
          onChange={form.changeWorkDate}
        />
      }
      second={
        <DateField
          label={t('requests.form.lastDay')}
          invalid={form.hasError('lastWorkDate')}
          value={lastWorkDate}
          minimumDate={workDate || undefined}
          onChange={date => form.changeValues({ lastWorkDate: date })}
        />
      }
    />
  );
}

function HalfShiftFields({ form }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <DateField
        label={t('requests.day')}
        value={form.values.workDate}
        error={form.getError('workDate')}
        onChange={form.changeWorkDate}
      />
      <SegmentedControl
        options={HALVES.map(value => ({
          value,
          label: t(`requests.form.halves.${value}`),
        }))}
        selectedValue={form.values.leaveSpan}
        onSelect={form.changeLeaveSpan}
      />
    </>
  );
}
