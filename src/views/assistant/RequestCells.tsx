import { useRequestFormatter } from '../../context/useRequestFormatter';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { CardValues } from '../../models/assistant';
import { InfoCell } from '../../ui/InfoCell';
import { Row } from '../../ui/Row';

/** A null value is shown as not chosen. */
type Cell = [label: string, value: string | null];

function useTimeCells(values: CardValues): Cell[] {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatTime, formatTimeRange, toIsoDate } =
    useFormatter();
  const { leaveSpan, workDate, lastWorkDate, start, end, isProvisional } =
    values;

  function describeTime(): string | null {
    if (!start || !end) {
      return null;
    }
    if (start === end) {
      return toIsoDate(start) === workDate
        ? formatTime(start)
        : formatDateTime(start);
    }
    // Provisional leave has no shift to take its times from.
    if (isProvisional && leaveSpan === 'wholeShifts') {
      return t('requests.form.lengths.wholeShifts');
    }
    if (
      isProvisional &&
      (leaveSpan === 'firstHalf' || leaveSpan === 'secondHalf')
    ) {
      return t(`requests.form.halves.${leaveSpan}`);
    }
    return formatTimeRange(start, end);
  }

  if (workDate && lastWorkDate && lastWorkDate !== workDate) {
    const hasTimes = leaveSpan === 'exactTimes' && start && end;
    return [
      [
        t('requests.from'),
        hasTimes ? formatDateTime(start) : formatDate(workDate),
      ],
      [
        t('requests.to'),
        hasTimes ? formatDateTime(end) : formatDate(lastWorkDate),
      ],
    ];
  }
  return [
    [t('requests.day'), workDate && formatDate(workDate)],
    [t('requests.time'), describeTime()],
  ];
}

function useDetailCells(values: CardValues): Cell[] {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { formatLeave } = useRequestFormatter();
  const { type, leaveKind, punchKind, durationMinutes, isProvisional } = values;
  const cells: Cell[] = [];

  if (type === 'missedPunch') {
    cells.push([
      t('requests.form.punchKind'),
      punchKind && t(`requests.punchKinds.${punchKind}`),
    ]);
  }
  if (type === 'overtime' && durationMinutes) {
    cells.push([t('requests.form.duration'), formatDuration(durationMinutes)]);
  }
  if (type === 'leave' && !leaveKind) {
    cells.push([t('requests.form.leaveKind'), null]);
  }
  if (type === 'leave' && durationMinutes) {
    const amount = formatLeave(durationMinutes);
    cells.push([
      t('requests.form.timeCharged'),
      isProvisional ? t('assistant.card.estimate', { amount }) : amount,
    ]);
  }
  return cells;
}

export function RequestCells({ values }: { values: CardValues }) {
  const { t } = useTranslation();
  const reasonCells: Cell[] = values.reason
    ? [[t('requests.reason'), values.reason]]
    : [];
  const rows = [useTimeCells(values), useDetailCells(values), reasonCells];

  return rows
    .filter(cells => cells.length > 0)
    .map(cells => (
      <Row key={cells[0][0]}>
        {cells.map(([label, value]) => (
          <InfoCell
            key={label}
            label={label}
            value={value ?? t('assistant.card.notChosen')}
            valueColor={value === null ? 'warning' : undefined}
          />
        ))}
      </Row>
    ));
}
