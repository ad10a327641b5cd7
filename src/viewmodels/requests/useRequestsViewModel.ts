import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useProfile } from '../../context/ProfileProvider';
import type { RequestScope, RequestStatus } from '../../models/employeeRequest';
import type { RootNavigation } from '../../navigation/routes';
import { useToday } from '../today/useToday';
import { useDebouncedValue } from '../useDebouncedValue';
import { useLeaveBalances } from './useLeaveBalances';
import { useRequestList } from './useRequestList';

export type RequestsViewModel = ReturnType<typeof useRequestsViewModel>;

type StatusFilter = RequestStatus | 'all';

const DEFAULT_STATUSES: Record<RequestScope, StatusFilter> = {
  mine: 'all',
  toApprove: 'pending',
};

/** The route holds `routeScope`, so that a link can switch the list of the mounted tab. */
export function useRequestsViewModel(routeScope?: RequestScope) {
  const navigation = useNavigation<RootNavigation>();
  const { isSupervisor } = useProfile();
  const counts = useToday().data?.counts;
  const pendingApprovalCount = counts?.pendingApprovalCount ?? 0;
  // Chosen once, so that the list does not switch when the last request is decided.
  const [initialScope, setInitialScope] = useState<RequestScope>();
  if (counts && !initialScope) {
    setInitialScope(pendingApprovalCount > 0 ? 'toApprove' : 'mine');
  }
  const [statuses, setStatuses] = useState(DEFAULT_STATUSES);
  // Undefined while the search field is closed.
  const [searchText, setSearchText] = useState<string>();
  const search = useDebouncedValue(searchText?.trim() || undefined);

  const scope = isSupervisor ? (routeScope ?? initialScope ?? 'mine') : 'mine';
  const status = statuses[scope];
  const requests = useRequestList({
    scope,
    status: status === 'all' ? undefined : status,
    search,
  });
  const balances = useLeaveBalances();

  function selectStatus(newStatus: StatusFilter): void {
    setStatuses({ ...statuses, [scope]: newStatus });
  }

  function clearFilters(): void {
    selectStatus('all');
    setSearchText(undefined);
  }

  function refresh(): void {
    requests.refresh();
    balances.refresh();
  }

  return {
    requests: { ...requests, refresh },
    balances: balances.data ?? [],
    isSupervisor,
    pendingApprovalCount,
    scope,
    status,
    searchText,
    isFiltered:
      search !== undefined ||
      ![DEFAULT_STATUSES[scope], 'all'].includes(status),
    selectScope: (newScope: RequestScope) =>
      navigation.navigate('Tabs', {
        screen: 'Requests',
        params: { scope: newScope },
      }),
    selectStatus,
    setSearchText,
    clearFilters,
    openRequest: (requestId: string) =>
      navigation.navigate('RequestDetail', { requestId }),
    createRequest: (leaveKind?: string) =>
      navigation.navigate('RequestForm', { leaveKind }),
  };
}
