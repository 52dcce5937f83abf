import { useState, type ReactNode } from 'react';

import { ErrorState } from '../ErrorState';
import type { ContentQuery } from '../lists/QueryContent';
import { ScreenHeader } from '../ScreenHeader';
import { ScrollScreen } from '../ScrollScreen';
import { FormSkeleton } from '../Skeleton';
import { LoadedRecordContext } from './loaded-record';

interface FormLoaderProps<Data> {
  title: string;
  query: ContentQuery<Data>;
  /** Returns the FormScreen. */
  children: (data: Data) => ReactNode;
}

/**
 * Shows a whole loading or error screen until the record that a form edits has loaded. An unedited
 * form follows refetches. An edited one keeps its record, so that saving with that record's
 * `version` reports a concurrent change instead of overwriting it.
 */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>) {
  const [record, setRecord] = useState(query.data);
  const [isEditing, setIsEditing] = useState(false);
  if (!isEditing && record !== query.data) setRecord(query.data);

  if (record !== undefined) {
    return (
      <LoadedRecordContext value={{ record, onEditingChange: setIsEditing }}>
        {children(record)}
      </LoadedRecordContext>
    );
  }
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
