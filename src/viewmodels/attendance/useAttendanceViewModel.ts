import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MINUTE_MS } from '../../config/time';
import { useRemoteQuery } from '../../context/useRemoteQuery';
import { useServerTime } from '../../context/useServerTime';
import { useFormatter } from '../../i18n/useFormatter';
import type { AttendanceDay } from '../../models/attendance';
import type { RequestSummary } from '../../models/employeeRequest';
import type { RootNavigation } from '../../navigation/routes';
import { getAttendanceMonth } from '../../services/attendanceService';
import { useRequestList } from '../requests/useRequestList';
import { useToday } from '../today/useToday';
import { getAttendanceMonthKey } from './attendanceKeys';
import { listUnclaimedKinds } from './describeDay';

export type AttendanceViewModel = ReturnType<typeof useAttendanceViewModel>;

/** Without `employeeId`, shows the signed-in employee's own attendance. */
export function useAttendanceViewModel(employeeId?: string) {
  const navigation = useNavigation<RootNavigation>();
  const { toIsoDate, toMoment } = useFormatter();
  const today = toIsoDate(useServerTime(MINUTE_MS));
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const [selectedDate, setSelectedDate] = useState<string>();
  // A night shift that is in progress on the 1st belongs to the previous month.
  const workDate = useToday().data?.workDate ?? today;
  const month = selectedMonth ?? toMoment(workDate).format('YYYY-MM');
  const attendance = useRemoteQuery({
    queryKey: getAttendanceMonthKey(month, employeeId),
    load: api => getAttendanceMonth(api, month, employeeId),
  });
  const days = attendance.data?.days ?? [];
  const isOwn = employeeId === undefined;
  const ownRequests = useRequestList(
    { scope: 'mine', status: 'pending' },
    isOwn,
  );

  function listPendingRequests({ date }: AttendanceDay): RequestSummary[] {
    const requests = isOwn ? (ownRequests.data ?? []) : [];
    return requests.filter(
      request => request.workDate <= date && date <= request.lastWorkDate,
    );
  }

  // A punch shortly before midnight can belong to tomorrow's shift.
  const hasStarted = (day: AttendanceDay) =>
    day.date <= today || day.punches.length > 0;

  function moveMonth(monthCount: number): void {
    setSelectedMonth(
      toMoment(month).add(monthCount, 'months').format('YYYY-MM'),
    );
  }

  function fileMissedPunch(day: AttendanceDay): void {
    setSelectedDate(undefined);
    navigation.navigate('RequestForm', {
      type: 'missedPunch',
      workDate: day.date,
      punchKind: listUnclaimedKinds(day, listPendingRequests(day))[0],
    });
  }

  function requestLeave(day: AttendanceDay): void {
    setSelectedDate(undefined);
    navigation.navigate('RequestForm', { type: 'leave', workDate: day.date });
  }

  function openRequest(requestId: string): void {
    setSelectedDate(undefined);
    navigation.navigate('RequestDetail', { requestId });
  }

  return {
    attendance,
    isOwn,
    today,
    month,
    hasRecords: days.some(
      day => day.shift || day.punches.length > 0 || day.leaves.length > 0,
    ),
    pastDays: days.filter(hasStarted).reverse(),
    upcomingDays: days.filter(day => !hasStarted(day) && day.shift),
    selectedDay: days.find(day => day.date === selectedDate),
    hasStarted,
    listPendingRequests,
    selectDate: (date: string) => setSelectedDate(date),
    closeDay: () => setSelectedDate(undefined),
    showPreviousMonth: () => moveMonth(-1),
    showNextMonth: () => moveMonth(1),
    printMonth: () =>
      navigation.navigate('Print', {
        documentType: 'attendance',
        documentId: month,
      }),
    goBack: () => navigation.goBack(),
    fileMissedPunch,
    requestLeave,
    openRequest,
  };
}
