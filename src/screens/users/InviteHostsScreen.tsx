import { useState } from 'react';

import {
  Avatar,
  Banner,
  FilterChips,
  ListRow,
  MenuGroup,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
  SwitchRow,
} from '@/components/shared';
import { HostInvitationButton } from '@/components/users/HostInvitationButton';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useNotificationSettings } from '@/hooks/use-notifications';
import { useUserSites } from '@/hooks/use-session';
import { useHostCandidates } from '@/hooks/use-users';
import { allowEmailWrap } from '@/lib/allow-wrap';
import { formatCount } from '@/lib/format-text';
import { toggleValue } from '@/lib/toggle-value';
import type { ScreenProps } from '@/navigation/types';

const ALL_SITES = { value: '', label: 'All sites' };

export function InviteHostsScreen({ navigation }: ScreenProps<'InviteHosts'>) {
  const siteOptions = useUserSites().map(({ id, name }) => ({ value: id, label: name }));
  const lacksEmail = useNotificationSettings().data?.canSendEmail === false;
  const [siteChoice, setSiteChoice] = useState(ALL_SITES.value);
  const [searchText, setSearchText] = useState('');
  const [personIds, setPersonIds] = useState<string[]>([]);
  const [includesEveryone, setIncludesEveryone] = useState(false);
  const siteId = siteChoice || undefined;
  const search = useDebouncedValue(searchText.trim());
  const query = useHostCandidates({ siteId, search });
  const totalCount = useHostCandidates({ siteId, search: '' }).firstPage?.totalCount ?? 0;

  const hasNoCandidates =
    query.data &&
    query.items.length === 0 &&
    !searchText &&
    !search &&
    !siteId &&
    !query.isPlaceholderData;

  const togglePerson = (id: string) => setPersonIds((current) => toggleValue(current, id));

  const everyoneSwitch = (
    <MenuGroup>
      <SwitchRow
        label="Invite everyone"
        description={`${formatCount(totalCount, 'person', 'people')} can be invited`}
        value={includesEveryone}
        onChange={setIncludesEveryone}
      />
    </MenuGroup>
  );
  const selectedCount = includesEveryone ? totalCount : personIds.length;
  const inviteButton = selectedCount > 0 && (
    <HostInvitationButton
      selection={includesEveryone ? { includesEveryone, siteId } : { personIds }}
      personCount={selectedCount}
      isDisabled={lacksEmail}
      onInvited={navigation.goBack}
    />
  );

  return (
    <Screen header={<ScreenHeader title="Invite hosts" />} footer={inviteButton}>
      {lacksEmail && (
        <Banner
          title="Your server can't send e-mail"
          message="Add users one at a time and share their links instead."
        />
      )}
      {!hasNoCandidates && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder="Name or employee code"
        />
      )}
      {!hasNoCandidates && siteOptions.length > 1 && (
        <FilterChips
          options={[ALL_SITES, ...siteOptions]}
          value={siteChoice}
          onChange={setSiteChoice}
        />
      )}
      <PagedList
        query={query}
        header={totalCount > 0 ? everyoneSwitch : undefined}
        renderItem={({ id, fullName, email }) => (
          <ListRow
            leading={<Avatar name={fullName} />}
            title={fullName}
            subtitle={allowEmailWrap(email)}
            subtitleLineCount={1}
            isSelected={includesEveryone || personIds.includes(id)}
            onPress={includesEveryone ? undefined : () => togglePerson(id)}
          />
        )}
        empty={{
          illustration: 'people',
          title: 'Nobody to invite',
          message: 'People appear here when they have their own e-mail address and no sign-in yet.',
          action: { label: 'Open People', onPress: () => navigation.navigate('People') },
        }}
        isFiltered={search !== ''}
        onClearFilters={() => setSearchText('')}
      />
    </Screen>
  );
}
