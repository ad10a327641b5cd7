import { useQueryClient } from '@tanstack/react-query';
import type { PrintCatalog } from '../models/printTemplate';
import type { RemoteState } from '../models/remoteState';
import { syncPrintCatalog } from '../services/printTemplateService';
import { useProfile } from './ProfileProvider';
import { useRemoteQuery } from './useRemoteQuery';

const QUERY_KEY = ['printTemplates'] as const;

/** Keeps the company's templates and logo synchronised and in the offline cache. */
export function usePrintCatalog(): RemoteState<PrintCatalog> {
  const queryClient = useQueryClient();
  const { mustChangePassword } = useProfile();
  return useRemoteQuery({
    queryKey: QUERY_KEY,
    load: api => syncPrintCatalog(api, queryClient.getQueryData(QUERY_KEY)),
    enabled: !mustChangePassword,
  });
}
