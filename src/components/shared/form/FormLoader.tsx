import type { ReactNode } from 'react';

import { ErrorState } from '../ErrorState';
import type { ContentQuery } from '../lists/QueryContent';
import { ScreenHeader } from '../ScreenHeader';
import { ScrollScreen } from '../ScrollScreen';
import { FormSkeleton } from '../Skeleton';

interface FormLoaderProps<Data> {
  title: string;
  query: ContentQuery<Data>;
  /** Returns the FormScreen. */
  children: (data: Data) => ReactNode;
}

/** Shows a whole loading or error screen until the record that a form edits has loaded. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return (
    <ScrollScreen header={<ScreenHeader title={title} />}>
      {query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} isRetrying={query.isFetching} />
      ) : (
        <FormSkeleton />
      )}
    </ScrollScreen>
  );
}
