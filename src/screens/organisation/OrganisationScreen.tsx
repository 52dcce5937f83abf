import { useWriteTag } from '@/components/offline/WriteStatusTag';
import { DEPLOYMENT_LABELS, EDITION_LABELS } from '@/components/organisation/editions';
import { OrganisationSheet } from '@/components/organisation/OrganisationSheet';
import { UsageCard } from '@/components/organisation/UsageCard';
import {
  DetailList,
  Hero,
  IconButton,
  QueryContent,
  ScreenHeader,
  ScrollScreen,
  Section,
  Text,
  useSheet,
} from '@/components/shared';
import { useOrganisation } from '@/hooks/use-organisation';
import { formatTimeZone } from '@/lib/time-zones';
import type { ScreenProps } from '@/navigation/types';

export function OrganisationScreen({ navigation }: ScreenProps<'Organisation'>) {
  const query = useOrganisation();
  const writeTag = useWriteTag(query.data?.id);
  const editSheet = useSheet();

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title="Organisation"
          actions={
            query.data && (
              <IconButton
                icon="create-outline"
                label="Edit organisation"
                onPress={editSheet.open}
              />
            )
          }
        />
      }
      onRefresh={query.refetch}
    >
      <QueryContent query={query}>
        {(organisation) => (
          <>
            <Hero icon="briefcase" title={organisation.name} tags={writeTag && [writeTag]} />
            <DetailList
              items={[
                { label: 'Edition', value: EDITION_LABELS[organisation.edition] },
                { label: 'Deployment', value: DEPLOYMENT_LABELS[organisation.deployment] },
                { label: 'Time zone', value: formatTimeZone(organisation.timezone) },
              ]}
            />
            <Section title="Usage">
              <UsageCard
                label="Sites"
                usage={organisation.siteUsage}
                onPress={() => navigation.navigate('Sites')}
              />
              <UsageCard
                label="Active people"
                usage={organisation.peopleUsage}
                onPress={() => navigation.navigate('People')}
              />
            </Section>
            <Text variant="caption" marginHorizontal="xxs">
              To raise a limit, ask whoever runs your Lintel server to change the edition or
              deployment.
            </Text>
            <OrganisationSheet {...editSheet.props} organisation={organisation} />
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
