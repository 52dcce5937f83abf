import { useState, type ReactElement } from 'react';

import { matchesSearch } from '@/lib/matches-search';

import { Box } from '../Box';
import { EmptyState } from '../EmptyState';
import { CardList } from '../lists/CardList';
import { NoMatches } from '../lists/NoMatches';
import { SearchField } from '../SearchField';
import type { Option } from './OptionRow';
import { Sheet, type SheetProps } from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

export interface OptionListSheetProps<Value> extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'title' | 'subtitle' | 'footer'
> {
  options: readonly Option<Value>[];
  renderOption: (option: Option<Value>) => ReactElement;
  /** Defaults to true for a long list. */
  isSearchable?: boolean;
  /** Shown when there are no options. */
  emptyMessage?: string;
}

/** The layout of the option sheets: a short list, or a full-height one with a search field. */
export function OptionListSheet<Value>({
  options,
  renderOption,
  isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH,
  emptyMessage,
  ...sheetProps
}: OptionListSheetProps<Value>) {
  const renderContent = () => {
    if (options.length === 0) {
      return (
        <EmptyState
          isCompact
          illustration="noMatches"
          title="Nothing to choose yet"
          message={emptyMessage}
        />
      );
    }
    if (isSearchable) return <SearchableOptions options={options} renderOption={renderOption} />;
    return (
      <Box gap="s">
        {options.map((option) => (
          <Box key={getOptionKey(option)}>{renderOption(option)}</Box>
        ))}
      </Box>
    );
  };

  return (
    <Sheet {...sheetProps} isFullHeight={isSearchable}>
      {renderContent()}
    </Sheet>
  );
}

function SearchableOptions<Value>({
  options,
  renderOption,
}: Pick<OptionListSheetProps<Value>, 'options' | 'renderOption'>) {
  const [search, setSearch] = useState('');
  const matchingOptions = options.filter(({ label, description = '' }) =>
    matchesSearch(`${label} ${description}`, search),
  );
  return (
    <>
      <SearchField value={search} onChangeText={setSearch} />
      <CardList
        key={search}
        items={matchingOptions}
        getKey={getOptionKey}
        renderItem={renderOption}
        placeholder={<NoMatches />}
      />
    </>
  );
}

function getOptionKey(option: Option<unknown>): string {
  return String(option.value);
}
