import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useDependencies } from '../../context/DependenciesContext';
import { loadSavedPrinters } from '../../services/printerService';

const QUERY_KEY = ['savedPrinters'];

export function useSavedPrinters() {
  const { keyValueStore } = useDependencies();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => loadSavedPrinters(keyValueStore),
    networkMode: 'always',
    meta: { isPersisted: false },
  });
  const reload = useCallback(
    () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
    [queryClient],
  );

  return {
    printers: query.data?.printers ?? [],
    recentPrinterIds: query.data?.recentPrinterIds ?? [],
    status: query.status,
    /** Updates every screen that shows printers. Call it after each change in the store. */
    reload,
  };
}
