import { useRemoteQuery } from '../../context/useRemoteQuery';
import type { SuggestedField } from '../../models/order';
import { listSuggestions } from '../../services/orderService';
import { useDebouncedValue } from '../useDebouncedValue';

/** Returns earlier values of `field` that contain `text`, and none once `text` is one of them. */
export function useSuggestions(field: SuggestedField, text: string): string[] {
  const search = useDebouncedValue(text.trim());
  const { data = [] } = useRemoteQuery({
    queryKey: ['orders', 'suggestions', field, search],
    load: api => listSuggestions(api, field, search),
    isTransient: true,
  });
  return data.includes(text) ? [] : data;
}
