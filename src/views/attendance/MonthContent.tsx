import {
  MonthCalendar,
  type CalendarMark,
} from '../../components/MonthCalendar';
import { RemoteContent } from '../../components/RemoteContent';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { AttendanceDay } from '../../models/attendance';
import { Card } from '../../ui/Card';
import { EmptyList } from '../../ui/EmptyList';
import { Row } from '../../ui/Row';
import { SectionTitle } from '../../ui/SectionTitle';
import { Skeleton } from '../../ui/Skeleton';
import { SkeletonCards } from '../../ui/SkeletonCards';
import {
  describeDayShift,
  listDayStatuses,
} from '../../viewmodels/attendance/describeDay';
import type { AttendanceViewModel } from '../../viewmodels/attendance/useAttendanceViewModel';
import { DayCard } from './DayCard';
import { DaySheet } from './DaySheet';
import { UpcomingShifts } from './UpcomingShifts';

type Props = { viewModel: AttendanceViewModel };

export function MonthContent({ viewModel }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { attendance, selectedDay } = viewModel;

  function getMark(day: AttendanceDay): CalendarMark {
    const [status] = listDayStatuses(day, t, formatter);
    const description = status?.label ?? describeDayShift(day, t, formatter);
    return {
      tone: status?.tone ?? (day.shift ? 'neutral' : undefined),
      isHoliday: day.holiday !== null,
      description: day.holiday ? `${day.holiday}, ${description}` : description,
    };
  }

  return (
    <>
      <RemoteContent query={attendance} skeleton={<MonthSkeleton />}>
        {({ month, days }) => (
          <>
            <MonthCalendar
              month={month}
              today={viewModel.today}
              selectedDate={selectedDay?.date}
              marksByDate={Object.fromEntries(
                days.map(day => [day.date, getMark(day)]),
              )}
              onSelectDate={viewModel.selectDate}
            />
            <DayList viewModel={viewModel} />
          </>
        )}
      </RemoteContent>
      {selectedDay && <DaySheet day={selectedDay} viewModel={viewModel} />}
    </>
  );
}

function DayList({ viewModel }: Props) {
  const { t } = useTranslation();
  const { pastDays, upcomingDays, selectDate } = viewModel;

  if (!viewModel.hasRecords) {
    return (
      <EmptyList
        compact
        icon="calendar"
        title={t('attendance.emptyTitle')}
        message={t('attendance.emptyMessage')}
      />
    );
  }
  const isFutureMonth = pastDays.length === 0;
  return (
    <>
      {upcomingDays.length > 0 && (
        <SectionTitle title={t('attendance.upcomingShifts')} />
      )}
      {upcomingDays.length > 0 && !isFutureMonth && (
        <UpcomingShifts days={upcomingDays} onSelectDate={selectDate} />
      )}
      {!isFutureMonth && <SectionTitle title={t('attendance.history')} />}
      {(isFutureMonth ? upcomingDays : pastDays).map(day => (
        <DayCard
          key={day.date}
          day={day}
          onPress={() => selectDate(day.date)}
        />
      ))}
    </>
  );
}

function MonthSkeleton() {
  return (
    <>
      <Card>
        {Array.from({ length: 6 }, (_week, weekIndex) => (
          <Row key={weekIndex} justify="space-around">
            {Array.from({ length: 7 }, (_day, dayIndex) => (
              <Skeleton key={dayIndex} width={28} height={28} radius={8} />
            ))}
          </Row>
        ))}
      </Card>
      <SkeletonCards count={3} />
    </>
  );
}
