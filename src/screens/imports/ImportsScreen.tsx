import { PastImportRow } from '@/components/imports/PastImportRow';
import { useCsvDownloads } from '@/components/imports/use-csv-downloads';
import {
  ActionCard,
  ActionSheet,
  Banner,
  MenuGroup,
  MenuRow,
  PagedList,
  Screen,
  ScreenHeader,
  useSheet,
} from '@/components/shared';
import { useImports } from '@/hooks/use-imports';
import { useNow } from '@/hooks/use-now';
import { useUserSites } from '@/hooks/use-session';
import type { ScreenProps } from '@/navigation/types';

const getSectionTitle = () => 'Past imports';

export function ImportsScreen({ navigation }: ScreenProps<'Imports'>) {
  const query = useImports();
  const nowMs = useNow();
  const hasSite = useUserSites().length > 0;
  const downloads = useCsvDownloads();
  const templateSheet = useSheet();

  const header = (
    <>
      {!hasSite && (
        <Banner
          message="Everyone belongs to a site, so add one before you import."
          action={{ label: 'Add site', onPress: () => navigation.navigate('SiteEditor') }}
        />
      )}
      <ActionCard
        icon="people-outline"
        title="Import people"
        subtitle="With cards, groups and shifts"
        onPress={() => navigation.navigate('ImportWizard', { kind: 'people' })}
      />
      <MenuGroup>
        <MenuRow
          icon="card"
          tone="info"
          label="Import credentials"
          description="For people already in Lintel"
          onPress={() => navigation.navigate('ImportWizard', { kind: 'credentials' })}
        />
        <MenuRow
          icon="download"
          tone="violet"
          label="Templates"
          description={downloads.isPending ? 'Downloading…' : 'CSV files ready to fill in'}
          onPress={templateSheet.open}
        />
      </MenuGroup>
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Bulk import" />}>
      <PagedList
        query={query}
        header={header}
        getSectionTitle={getSectionTitle}
        renderItem={(job) => (
          <PastImportRow
            job={job}
            nowMs={nowMs}
            onPress={() => navigation.navigate('ImportDetail', { importId: job.id })}
          />
        )}
        empty={{
          illustration: 'import',
          title: 'No imports yet',
          message: 'Each import is kept here, with its error list.',
        }}
      />
      <ActionSheet
        {...templateSheet.props}
        title="Templates"
        actions={[
          {
            label: 'People template',
            description: 'Code, name, site and optional details',
            icon: 'people',
            onPress: () => downloads.shareTemplate('people'),
          },
          {
            label: 'Credentials template',
            description: 'Code, kind and value',
            icon: 'card',
            onPress: () => downloads.shareTemplate('credentials'),
          },
        ]}
      />
    </Screen>
  );
}
