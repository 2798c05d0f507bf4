import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Body } from '../layout/Body';
import { ErrorState } from './ErrorState';
import { RefreshFailure } from './RefreshFailure';
import { Skeleton } from './Skeleton';

interface Props<Data> {
  query: UseQueryResult<Data>;
  /** Gives the screen's `Body`, and its `Footer` if it has one. */
  children: (data: Data) => ReactNode;
}

/** Fills a screen with a skeleton, then the data or an error with a retry. Old data stays while it refreshes. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.data === undefined) {
    return (
      <Body>{query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Skeleton />}</Body>
    );
  }
  return (
    <>
      <RefreshFailure error={query.error} onRetry={query.refetch} />
      {children(query.data)}
    </>
  );
}
