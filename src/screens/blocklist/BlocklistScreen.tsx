import { useState } from 'react';

import type { BlockEntry } from '@/api/schema.gen';
import { AddBlockEntrySheet } from '@/components/blocklist/AddBlockEntrySheet';
import { BlockEntryRow } from '@/components/blocklist/BlockEntryRow';
import { BlockEntrySheet } from '@/components/blocklist/BlockEntrySheet';
import {
  IconButton,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
  useSheet,
} from '@/components/shared';
import { useBlockEntries } from '@/hooks/use-blocklist';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import type { ScreenProps } from '@/navigation/types';

export function BlocklistScreen({ route }: ScreenProps<'Blocklist'>) {
  const [searchText, setSearchText] = useState(route.params?.search ?? '');
  const search = useDebouncedValue(searchText.trim());
  const { query, items, unsavedRows } = useBlockEntries(search);
  const [selectedEntry, setSelectedEntry] = useState<BlockEntry>();
  const addSheet = useSheet();

  return (
    <Screen
      header={
        <ScreenHeader
          title="Blocklist"
          actions={<IconButton icon="add" label="Add to blocklist" onPress={addSheet.open} />}
        />
      }
    >
      <SearchField
        placeholder="Name or phone number"
        value={searchText}
        onChangeText={setSearchText}
      />
      <PagedList
        query={query}
        items={items}
        unsavedRows={unsavedRows}
        renderItem={(entry) => (
          <BlockEntryRow entry={entry} onPress={() => setSelectedEntry(entry)} />
        )}
        empty={{
          illustration: 'blocklist',
          title: 'Nobody is blocked',
          message: 'Anyone listed here is stopped at check-in, and security is alerted.',
          action: { label: 'Block someone', onPress: addSheet.open },
        }}
        isFiltered={search !== ''}
        onClearFilters={() => setSearchText('')}
      />
      <AddBlockEntrySheet {...addSheet.props} />
      {selectedEntry && (
        <BlockEntrySheet entry={selectedEntry} onClose={() => setSelectedEntry(undefined)} />
      )}
    </Screen>
  );
}
