import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { createMemoryKeyValueStore } from '../../test/fakes/createMemoryKeyValueStore';
import { QueryProvider } from './QueryProvider';

jest.useFakeTimers({ now: new Date('2026-06-01T09:00:00+08:00') });

const QUERY_KEY = ['apps'];
const STORED_DATA = [{ title: 'Canteen' }];

/** Returns the data that is restored from a cache stored with `buster`. */
async function restoreQueryData(buster: string) {
  const query = {
    queryKey: QUERY_KEY,
    queryHash: JSON.stringify(QUERY_KEY),
    state: { status: 'success', data: STORED_DATA, dataUpdatedAt: Date.now() },
  };
  const cache = createMemoryKeyValueStore({
    queries: JSON.stringify({
      buster,
      timestamp: Date.now(),
      clientState: { queries: [query], mutations: [] },
    }),
  });
  const { result } = renderHook(
    () => ({ queryClient: useQueryClient(), isRestoring: useIsRestoring() }),
    {
      wrapper: ({ children }) => (
        <QueryProvider cache={cache}>{children}</QueryProvider>
      ),
    },
  );
  await waitFor(() => expect(result.current.isRestoring).toBe(false));
  return result.current.queryClient.getQueryData(QUERY_KEY);
}

test('restores the cache that version 1.0.0 stored', async () => {
  expect(await restoreQueryData('1.0.0')).toEqual(STORED_DATA);
});

test('discards a cache of another format', async () => {
  expect(await restoreQueryData('0.9.0')).toBeUndefined();
});
