import type { ReactNode } from 'react';
import type { QueryResult } from '../hooks/useDatabaseQuery';
import { EmptyState, ErrorState, SkeletonRows } from './ui';

interface QueryContentProps<Data> {
  /** Null data means that the list was deleted. */
  query: QueryResult<Data | null>;
  children(data: Data): ReactNode;
}

/** Shows the loading and error states of `query`, and `children` once it has data. */
export function QueryContent<Data>({
  query,
  children,
}: QueryContentProps<Data>) {
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.retry} />;
  }
  if (query.data === undefined) {
    return <SkeletonRows />;
  }
  if (query.data === null) {
    return (
      <EmptyState
        icon="delete-outline"
        title="This list was deleted"
        message="You can restore it from Lists for 30 days."
      />
    );
  }
  return children(query.data);
}
