import { useRemoteQuery } from '../../context/useRemoteQuery';
import type { LeaveBalance } from '../../models/employeeRequest';
import type { RemoteState } from '../../models/remoteState';
import { listLeaveBalances } from '../../services/requestService';

export function useLeaveBalances(): RemoteState<LeaveBalance[]> {
  return useRemoteQuery({
    queryKey: ['requests', 'balances'],
    load: listLeaveBalances,
  });
}
