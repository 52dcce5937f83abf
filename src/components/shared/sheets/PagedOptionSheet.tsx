import { useState } from 'react';

import { useDebouncedValue } from '@/hooks/use-debounced-value';

import { Button } from '../Button';
import type { EmptyStateProps } from '../EmptyState';
import { PagedList, type PagedListQuery } from '../lists/PagedList';
import { SearchField } from '../SearchField';
import { OptionRow, type Option } from './OptionRow';
import { Sheet, type SheetProps } from './Sheet';

interface PagedOptionsProps<Item> {
  /** The query hook for the debounced search text. It runs only while the sheet is open. */
  useItems: (search: string) => PagedListQuery<Item>;
  getOption: (item: Item) => Option<string>;
  selectedValues?: readonly (string | null | undefined)[];
  /** Called with the pressed item; when `isMultiple`, the caller toggles it. */
  onSelect: (item: Item) => void;
  isMultiple?: boolean;
  searchPlaceholder?: string;
  empty: EmptyStateProps;
}

type PagedOptionSheetProps<Item> = PagedOptionsProps<Item> &
  Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'subtitle' | 'footer'>;

/** Picks from a list that the server searches and pages. A single choice closes the sheet. */
export function PagedOptionSheet<Item>({
  isOpen,
  onClose,
  title,
  subtitle,
  footer,
  onSelect,
  ...listProps
}: PagedOptionSheetProps<Item>) {
  const { isMultiple } = listProps;

  const selectItem = (item: Item) => {
    if (!isMultiple) onClose();
    onSelect(item);
  };

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      subtitle={subtitle}
      isFullHeight
      footer={footer ?? (isMultiple && <Button label="Done" onPress={onClose} />)}
    >
      <PagedOptions {...listProps} onSelect={selectItem} />
    </Sheet>
  );
}

function PagedOptions<Item>({
  useItems,
  getOption,
  selectedValues = [],
  onSelect,
  isMultiple,
  searchPlaceholder,
  empty,
}: PagedOptionsProps<Item>) {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useItems(search);

  const renderItem = (item: Item) => {
    const option = getOption(item);
    return (
      <OptionRow
        {...option}
        role={isMultiple ? 'checkbox' : 'radio'}
        isSelected={selectedValues.includes(option.value)}
        onPress={() => onSelect(item)}
      />
    );
  };

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={searchPlaceholder}
      />
      <PagedList
        query={query}
        getKey={(item) => getOption(item).value}
        renderItem={renderItem}
        empty={empty}
        isFiltered={search !== ''}
      />
    </>
  );
}
