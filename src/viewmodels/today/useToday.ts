import { useRemoteQuery } from '../../context/useRemoteQuery';
import type { RemoteState } from '../../models/remoteState';
import type { Today } from '../../models/today';
import { getToday } from '../../services/todayService';

export function useToday(): RemoteState<Today> {
  return useRemoteQuery({ queryKey: ['today'], load: getToday });
}
