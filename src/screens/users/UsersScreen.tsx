import { useState } from 'react';

import type { User } from '@/api/schema.gen';
import type { UserFilter } from '@/api/users';
import {
  ActionCard,
  IconButton,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
} from '@/components/shared';
import { UserFilterChips } from '@/components/users/UserFilterChips';
import { UserRow } from '@/components/users/UserRow';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useUsers } from '@/hooks/use-users';
import type { ScreenProps } from '@/navigation/types';

export function UsersScreen({ navigation }: ScreenProps<'Users'>) {
  const [chipFilter, setChipFilter] = useState<UserFilter>({});
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useUsers({ ...chipFilter, search });
  const isFiltered = Boolean(search || chipFilter.role || chipFilter.status);

  const addUser = () => navigation.navigate('UserEditor');
  const openUser = ({ id }: User) => navigation.navigate('UserEditor', { userId: id });
  const clearFilters = () => {
    setSearchText('');
    setChipFilter({});
  };

  const addButton = <IconButton icon="add" label="Add user" onPress={addUser} />;
  const inviteCard = (
    <ActionCard
      icon="mail-outline"
      title="Invite hosts"
      subtitle="Add many people at once"
      onPress={() => navigation.navigate('InviteHosts')}
    />
  );

  return (
    <Screen header={<ScreenHeader title="Users and roles" actions={addButton} />}>
      <SearchField value={searchText} onChangeText={setSearchText} placeholder="Name or e-mail" />
      <UserFilterChips filter={chipFilter} onChange={setChipFilter} />
      <PagedList
        query={query}
        header={isFiltered ? undefined : inviteCard}
        renderItem={(user) => <UserRow user={user} onPress={openUser} />}
        empty={{
          illustration: 'people',
          title: 'No users yet',
          action: { label: 'Add a user', onPress: addUser },
        }}
        isFiltered={isFiltered}
        onClearFilters={clearFilters}
      />
    </Screen>
  );
}
