import type { ReactNode } from 'react';
import { errorMessage } from '../../utils/errorMessage';
import { LoadingState, RetryRow } from '../ui';

interface QueryViewProps<Data> {
  query: { currentData?: Data; error?: unknown; isFetching: boolean; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Draws a server query: its data, or that it is loading, or why it failed with a way to retry. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  const { currentData, error, isFetching, refetch } = query;
  const failed = error !== undefined && !isFetching;
  return (
    <>
      {failed && <RetryRow message={errorMessage(error)} onRetry={refetch} />}
      {currentData === undefined ? !failed && <LoadingState /> : children(currentData)}
    </>
  );
}
