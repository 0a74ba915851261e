import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import { getErrorMessage, isConnectionError, isUnavailableError } from '@/services/api/apiErrors';

export type QueryState<Data> = Pick<
  UseQueryResult<Data, unknown>,
  'data' | 'error' | 'failureReason' | 'isPaused' | 'isFetching'
> & {
  refetch: () => unknown;
};

export function UnavailableState(): ReactElement {
  return (
    <EmptyState
      icon="eye-off-outline"
      title="No longer available"
      message="It may have been removed, or it isn’t shared with you."
    />
  );
}

export function OfflineState(): ReactElement {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="You’re offline"
      message="This will load when you reconnect."
    />
  );
}

/** What stands in for a query's content while it has no data: loading, offline, unavailable or an error. */
export function QueryFallback({
  query,
  loadingView,
}: {
  query: QueryState<unknown>;
  loadingView: ReactNode;
}): ReactNode {
  if (isUnavailableError(query.error)) {
    return <UnavailableState />;
  }
  if (query.isPaused || isConnectionError(query.failureReason)) {
    return <OfflineState />;
  }
  if (query.error && !query.isFetching) {
    const action = { label: 'Retry', onPress: () => void query.refetch() };
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="This didn’t load"
        message={getErrorMessage(query.error)}
        action={action}
      />
    );
  }
  return loadingView;
}

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  loadingView: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders `children` with the query's data, cached or fresh, and the fallback without it. */
export function QueryBoundary<Data>({
  query,
  loadingView,
  children,
}: QueryBoundaryProps<Data>): ReactElement {
  return query.data === undefined ? (
    <QueryFallback query={query} loadingView={loadingView} />
  ) : (
    <>{children(query.data)}</>
  );
}
