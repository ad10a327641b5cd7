import type { ReactNode } from 'react';
import type { RemoteState } from '../models/remoteState';
import { RemoteStatus } from './RemoteStatus';
import { ScrollContent } from './ScrollContent';

type Props<Data> = {
  query: RemoteState<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
};

/** The scrolling body of a screen that shows one query, in all of its states. */
export function RemoteContent<Data>({
  query,
  skeleton,
  children,
}: Props<Data>) {
  return (
    <ScrollContent onRefresh={query.refresh} isRefreshing={query.isRefreshing}>
      <RemoteStatus query={query} skeleton={skeleton} />
      {query.data !== undefined && children(query.data)}
    </ScrollContent>
  );
}
