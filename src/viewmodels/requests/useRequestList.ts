import { usePagedQuery } from '../../context/useRemoteQuery';
import type {
  RequestFilter,
  RequestSummary,
} from '../../models/employeeRequest';
import type { PagedState } from '../../models/remoteState';
import { listRequests } from '../../services/requestService';

export function useRequestList(
  filter: RequestFilter,
  enabled = true,
): PagedState<RequestSummary> {
  return usePagedQuery({
    queryKey: ['requests', 'list', filter],
    loadPage: (api, cursor) => listRequests(api, filter, cursor),
    enabled,
    isTransient: filter.search !== undefined,
  });
}
