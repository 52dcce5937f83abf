import { describeSiteLimit } from '@/components/organisation/editions';
import { Banner, IconButton, PagedList, Screen, ScreenHeader } from '@/components/shared';
import { SiteRow } from '@/components/sites/SiteRow';
import { SitesSkeleton } from '@/components/sites/SitesSkeleton';
import { useOrganisation } from '@/hooks/use-organisation';
import { useSites } from '@/hooks/use-sites';
import type { ScreenProps } from '@/navigation/types';

export function SitesScreen({ navigation }: ScreenProps<'Sites'>) {
  const query = useSites();
  const organisation = useOrganisation().data;
  const isAtLimit =
    organisation && organisation.siteUsage.count >= (organisation.siteUsage.limit ?? Infinity);
  const addSite = () => navigation.navigate('SiteEditor');

  return (
    <Screen
      header={
        <ScreenHeader
          title="Sites"
          actions={
            <IconButton icon="add" label="Add site" isDisabled={isAtLimit} onPress={addSite} />
          }
        />
      }
    >
      <PagedList
        query={query}
        items={query.items}
        unsavedRows={query.unsavedRows}
        renderItem={(site) => (
          <SiteRow
            site={site}
            onPress={() => navigation.navigate('SiteEditor', { siteId: site.id })}
          />
        )}
        skeleton={<SitesSkeleton />}
        footer={
          isAtLimit && (
            <Banner
              tone="neutral"
              title="You have reached your site limit"
              message={describeSiteLimit(organisation)}
              action={{
                label: 'View your edition',
                onPress: () => navigation.navigate('Organisation'),
              }}
            />
          )
        }
        empty={{
          illustration: 'sites',
          title: 'No sites yet',
          message: 'A site is a building with its own doors, people and time zone.',
          action: { label: 'Add a site', onPress: addSite },
        }}
      />
    </Screen>
  );
}
