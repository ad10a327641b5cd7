import { useRemoteQuery } from '../../context/useRemoteQuery';
import { useFormatter } from '../../i18n/useFormatter';
import type { AttendanceDay } from '../../models/attendance';
import type { LeavePreview } from '../../models/employeeRequest';
import type { RemoteState } from '../../models/remoteState';
import { getAttendanceMonth } from '../../services/attendanceService';
import { previewLeave } from '../../services/requestService';
import { getAttendanceMonthKey } from '../attendance/attendanceKeys';
import {
  listMissingFields,
  toLeavePeriod,
  type RequestFormValues,
} from './requestFormValues';

/** Returns undefined until the form holds a complete leave period. */
export function useLeavePreview(
  values: RequestFormValues,
): RemoteState<LeavePreview> | undefined {
  const { type, leaveKind } = values;
  const period = toLeavePeriod(values, useFormatter());
  const isComplete =
    type === 'leave' &&
    leaveKind !== '' &&
    listMissingFields(period).length === 0;
  const preview = useRemoteQuery({
    queryKey: ['requests', 'leavePreview', leaveKind, period],
    load: api => previewLeave(api, leaveKind, period),
    enabled: isComplete,
    isTransient: true,
  });
  return isComplete ? preview : undefined;
}

/** Returns the attendance of a missed punch's work date, once it is loaded. */
export function useMissedPunchDay({ type, workDate }: RequestFormValues): {
  day?: AttendanceDay;
  isDayLoading: boolean;
} {
  const isEnabled = type === 'missedPunch' && workDate !== '';
  const month = workDate.slice(0, 'YYYY-MM'.length);
  const { data, isLoading } = useRemoteQuery({
    queryKey: getAttendanceMonthKey(month),
    load: api => getAttendanceMonth(api, month),
    enabled: isEnabled,
  });
  return {
    day: isEnabled ? data?.days.find(day => day.date === workDate) : undefined,
    isDayLoading: isEnabled && isLoading,
  };
}
