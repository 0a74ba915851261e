import type { ReactElement, ReactNode } from 'react';
import { OfflineState, UnavailableState } from './QueryBoundary';
import type { ListenerQuery } from '@/hooks/queries/useListenerQuery';

interface ListenerBoundaryProps<Data> {
  query: ListenerQuery<Data>;
  loadingView: ReactElement;
  children: (data: Data) => ReactNode;
}

/** QueryBoundary for a listener, which retries by itself and so has no error state. */
export function ListenerBoundary<Data>({
  query,
  loadingView,
  children,
}: ListenerBoundaryProps<Data>): ReactElement {
  if (query.data !== undefined) return <>{children(query.data)}</>;
  if (query.error) return <UnavailableState />;
  return query.isPaused ? <OfflineState /> : loadingView;
}
