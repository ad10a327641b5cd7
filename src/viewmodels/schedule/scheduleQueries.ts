import { useRemoteQuery } from '../../context/useRemoteQuery';
import { getDaySchedule } from '../../services/scheduleService';

export function getDayScheduleKey(date: string) {
  return ['schedule', 'day', date] as const;
}

export function useDayScheduleQuery(date: string) {
  return useRemoteQuery({
    queryKey: getDayScheduleKey(date),
    load: api => getDaySchedule(api, date),
  });
}
