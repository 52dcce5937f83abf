import type { FetchNextPageOptions, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';

import { ConnectionBanner } from '@/components/offline/ConnectionBanner';
import { UnsavedRow } from '@/components/offline/UnsavedRow';

import { Banner } from '../Banner';
import { EmptyState, type EmptyStateProps } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { ListSkeleton } from '../Skeleton';
import { CardList, type CardListProps } from './CardList';
import { NoMatches } from './NoMatches';

/** The part of an infinite query over `{items, nextCursor}` pages that PagedList reads. */
export interface PagedListQuery<Item> extends Pick<
  UseInfiniteQueryResult,
  'dataUpdatedAt' | 'error' | 'isFetching' | 'hasNextPage' | 'isFetchingNextPage'
> {
  data: { pages: { items: readonly Item[] }[] } | undefined;
  refetch: () => unknown;
  fetchNextPage: (options: FetchNextPageOptions) => Promise<unknown>;
  /** Called when the list is back at its top. */
  dropLaterPages?: () => void;
}

interface PagedListProps<Item> extends Omit<
  CardListProps<Item>,
  'items' | 'placeholder' | 'onStartReached' | 'onEndReached'
> {
  query: PagedListQuery<Item>;
  /** Replaces the query's items, for example to add rows for queued writes. */
  items?: readonly Item[];
  /** From `usePendingRows`. They come first, and a press on one shows why it was not saved. */
  unsavedRows?: readonly (Item & { id: string })[];
  /** The "nothing yet" state. */
  empty: EmptyStateProps;
  /** While true, an empty list shows "No matches" instead of `empty`. */
  isFiltered?: boolean;
  onClearFilters?: () => void;
  skeleton?: ReactElement;
}

/** A CardList over an infinite query, with its loading, empty, error and offline states. */
export function PagedList<Item>({
  query,
  items,
  unsavedRows,
  renderItem,
  getSectionTitle,
  empty,
  isFiltered = false,
  onClearFilters,
  skeleton = <ListSkeleton />,
  footer,
  onRefresh = () => query.refetch(),
  ...listProps
}: PagedListProps<Item>) {
  const { data, error } = query;
  const queryItems = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const savedItems = items ?? queryItems;
  const listedItems = useMemo(
    () => (unsavedRows?.length ? [...unsavedRows, ...savedItems] : savedItems),
    [unsavedRows, savedItems],
  );
  const findUnsavedRow = (item: Item) => unsavedRows?.find((row) => row === item);

  const renderRow = (item: Item) => {
    const entityId = findUnsavedRow(item)?.id;
    if (!entityId) return renderItem(item);
    return (
      <UnsavedRow key={entityId} entityId={entityId}>
        {renderItem(item)}
      </UnsavedRow>
    );
  };

  const requestNextPage = async () => {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // With `cancelRefetch: false` the first call only joins the running refetch. The list reports
    // its end once, so the next page has to be requested after that.
    if (query.isFetching) await query.fetchNextPage({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  };

  const renderPlaceholder = () => {
    if (!data && error) {
      return (
        <ErrorState
          error={error}
          onRetry={query.refetch}
          isRetrying={query.isFetching}
          isCompact={empty.isCompact}
        />
      );
    }
    if (!data) return skeleton;
    return isFiltered ? <NoMatches onClear={onClearFilters} /> : <EmptyState {...empty} />;
  };

  const renderFooter = () => {
    if (!query.hasNextPage) return footer;
    if (!error) return <ListSkeleton rowCount={1} />;
    return (
      <Banner
        tone="neutral"
        message="Couldn't load the rest of this list."
        action={{ label: 'Retry', onPress: requestNextPage }}
      />
    );
  };

  return (
    <>
      {data && <ConnectionBanner query={query} />}
      <CardList<Item>
        {...listProps}
        items={listedItems}
        renderItem={renderRow}
        getSectionTitle={
          getSectionTitle &&
          ((item) => (findUnsavedRow(item) ? 'Not saved' : getSectionTitle(item)))
        }
        placeholder={renderPlaceholder()}
        footer={renderFooter()}
        onRefresh={onRefresh}
        onStartReached={query.dropLaterPages}
        onEndReached={requestNextPage}
      />
    </>
  );
}
