import { useRequestFormatter } from '../../context/useRequestFormatter';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { CardValues } from '../../models/assistant';
import { InfoCell } from '../../ui/InfoCell';
import { Row } from '../../ui/Row';

/** A null value is shown as not chosen. */
type Cell = { label: string; value: string | null };

function useTimeCells(values: CardValues): Cell[] {
  const { t } = useTranslation();
  const { formatDateRange, listTimeCells } = useRequestFormatter();
  const { workDate, start, end } = values;
  const lastWorkDate = values.lastWorkDate ?? workDate;
  const dates = workDate && lastWorkDate ? { workDate, lastWorkDate } : null;

  if (dates && start && end) {
    return listTimeCells({ ...values, ...dates, start, end }, true);
  }
  return [
    {
      label: t('requests.day'),
      value: dates && formatDateRange(dates.workDate, dates.lastWorkDate),
    },
    { label: t('requests.time'), value: null },
  ];
}

function useDetailCells(values: CardValues): Cell[] {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { formatLeave } = useRequestFormatter();
  const { type, leaveKind, punchKind, durationMinutes, isProvisional } = values;
  const cells: Cell[] = [];

  if (type === 'missedPunch') {
    cells.push({
      label: t('requests.form.punchKind'),
      value: punchKind && t(`requests.punchKinds.${punchKind}`),
    });
  }
  if (type === 'overtime' && durationMinutes) {
    cells.push({
      label: t('requests.form.duration'),
      value: formatDuration(durationMinutes),
    });
  }
  if (type === 'leave' && !leaveKind) {
    cells.push({ label: t('requests.form.leaveKind'), value: null });
  }
  if (type === 'leave' && durationMinutes) {
    const amount = formatLeave(durationMinutes);
    cells.push({
      label: t('requests.form.timeCharged'),
      value: isProvisional ? t('assistant.card.estimate', { amount }) : amount,
    });
  }
  return cells;
}

export function RequestCells({ values }: { values: CardValues }) {
  const { t } = useTranslation();
  const reasonCells: Cell[] = values.reason
    ? [{ label: t('requests.reason'), value: values.reason }]
    : [];
  const rows = [useTimeCells(values), useDetailCells(values), reasonCells];

  return rows
    .filter(cells => cells.length > 0)
    .map(cells => (
      <Row key={cells[0].label}>
        {cells.map(({ label, value }) => (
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
