import {ErrorState} from '@components/molecules/ErrorState';
import {LoadingState, type LoadingStateProps} from '@components/molecules/LoadingState';
import type {ReactNode} from 'react';

interface QueryStatusProps<Data> {
  /** The result of a query hook. */
  query: {currentData?: Data; isError: boolean; refetch(): unknown};
  skeleton?: LoadingStateProps;
}

/** For a query without data: a skeleton while it loads, or an error with Retry. */
export function QueryStatus({query, skeleton}: QueryStatusProps<unknown>) {
  return query.isError ? <ErrorState onRetry={query.refetch} /> : <LoadingState {...skeleton} />;
}

/** Renders the data of `query`, or its QueryStatus. A rejected reload hides the outdated data. */
export function QueryView<Data>({
  query,
  skeleton,
  children,
}: QueryStatusProps<Data> & {children(data: Data): ReactNode}) {
  if (query.currentData === undefined || query.isError) {
    return <QueryStatus query={query} skeleton={skeleton} />;
  }
  return children(query.currentData);
}
