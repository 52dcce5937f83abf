import { CredentialsSection } from '@/components/credentials/CredentialsSection';
import { RecentDoorEvents } from '@/components/door-events/RecentDoorEvents';
import { NoAccessGroupBanner } from '@/components/people/NoAccessGroupBanner';
import { PersonAdminMenu } from '@/components/people/PersonAdminMenu';
import { PersonDetailList } from '@/components/people/PersonDetailList';
import { PersonHero } from '@/components/people/PersonHero';
import { PersonShortcuts } from '@/components/people/PersonShortcuts';
import { PresenceRow } from '@/components/people/PresenceRow';
import { IconButton, QueryContent, ScreenHeader, ScrollScreen } from '@/components/shared';
import { usePerson } from '@/hooks/use-people';
import { useRole } from '@/hooks/use-session';
import type { ScreenProps } from '@/navigation/types';

export function PersonDetailScreen({ route, navigation }: ScreenProps<'PersonDetail'>) {
  const { personId } = route.params;
  const query = usePerson(personId);
  const isAdmin = useRole() === 'admin';

  const editButton = isAdmin && query.data && (
    <IconButton
      icon="create-outline"
      label="Edit person"
      onPress={() => navigation.navigate('PersonEditor', { personId })}
    />
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title="Person" actions={editButton} />}
      onRefresh={() => query.refetch()}
    >
      <QueryContent query={query}>
        {(person) => (
          <>
            <PersonHero person={person} />
            <PersonShortcuts person={person} />
            {person.presence && <PresenceRow presence={person.presence} />}
            {person.credentials && <CredentialsSection person={person} />}
            {isAdmin && person.active && !person.accessGroupId && (
              <NoAccessGroupBanner person={person} />
            )}
            <PersonDetailList person={person} />
            <RecentDoorEvents
              title="Recent events"
              filter={{ personId }}
              omittedName="person"
              emptyMessage="Their swipes appear here as they happen."
            />
            {isAdmin && <PersonAdminMenu person={person} />}
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
