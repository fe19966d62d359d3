import { errorMessage } from '../../utils/errorMessage';
import { LoadingState, RetryRow } from '../ui';

interface QueryFooterProps {
  query: {
    error?: unknown;
    isFetching: boolean;
    isFetchingNextPage: boolean;
    refetch(): unknown;
  };
}

/** The end of a paged list: the next page on its way, or why it did not come. */
export function QueryFooter({ query }: QueryFooterProps) {
  if (query.isFetchingNextPage) return <LoadingState />;
  if (query.error === undefined || query.isFetching) return null;
  return <RetryRow message={errorMessage(query.error)} onRetry={query.refetch} />;
}
