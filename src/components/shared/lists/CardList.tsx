import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { theme } from '@/theme/theme';

import { Box } from '../Box';
import { useBottomPadding } from '../screen-insets';
import { SectionHeader } from '../Section';
import { useRefreshControl } from '../use-refresh-control';
import { buildListEntries, type ListEntry } from './list-entries';

export interface CardListProps<Item> {
  items: readonly Item[];
  /** Cells are recycled, so a row must not keep state about its item. */
  renderItem: (item: Item) => ReactElement;
  /** Defaults to the item's `id`. */
  getKey?: (item: Item) => string;
  /** Adds a header wherever the title differs from the previous item's. */
  getSectionTitle?: (item: Item) => string;
  /** Scrolls with the list, and stays while the list is empty. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown in place of the items when there are none. */
  placeholder?: ReactElement;
  onRefresh?: () => unknown;
  onStartReached?: () => void;
  onEndReached?: () => void;
  testID?: string;
}

/** A virtualised list of items in memory that fills the rest of a Screen or full-height Sheet. */
export function CardList<Item>({
  items,
  renderItem,
  getKey = getItemId,
  getSectionTitle,
  header,
  footer,
  placeholder,
  onRefresh,
  onStartReached,
  onEndReached,
  testID,
}: CardListProps<Item>) {
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const entries = useMemo(
    () => buildListEntries(items, getKey, getSectionTitle),
    [items, getKey, getSectionTitle],
  );

  const renderEntry = ({ item: entry }: { item: ListEntry<Item> }) => {
    if (entry.type === 'anchor') return <Box height={1} />;
    if (entry.type === 'section') return <SectionHeader title={entry.title} />;
    return <Box paddingBottom="s">{renderItem(entry.item)}</Box>;
  };

  return (
    <Box flex={1} marginHorizontal="bleed">
      <FlashList
        testID={testID}
        data={entries}
        renderItem={renderEntry}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        ListHeaderComponent={
          header ? (
            <Box gap="sm" paddingBottom={getSectionTitle && items.length > 0 ? 'xs' : 'sm'}>
              {header}
            </Box>
          ) : null
        }
        ListEmptyComponent={placeholder}
        ListFooterComponent={footer ? <Box gap="sm">{footer}</Box> : null}
        refreshControl={refreshControl}
        onStartReached={onStartReached}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: theme.spacing.m, paddingBottom }}
      />
    </Box>
  );
}

function getItemId(item: unknown): string {
  if (typeof item === 'object' && item !== null && 'id' in item) return String(item.id);
  throw new Error('getKey is required for list items without an id');
}
