import type { ProfileSite } from '@/api/schema.gen';
import {
  Button,
  EmptyState,
  ListSkeleton,
  QueryContent,
  ScreenHeader,
  ScrollScreen,
  showErrorToast,
} from '@/components/shared';
import { useRollCallEditor, useSiteRollCallQuery } from '@/hooks/use-roll-call';

/** A roll call can start before the server answers, and merges with any that is running. */
export function NoRollCall({ site }: { site: ProfileSite }) {
  const query = useSiteRollCallQuery(site.id);
  const editor = useRollCallEditor(site.id);
  const startRollCall = () => editor.startRollCall({ isDrill: false }).catch(showErrorToast);

  return (
    <ScrollScreen
      header={<ScreenHeader title="Roll call" subtitle={site.name} />}
      footer={<Button label="Start roll call" onPress={startRollCall} />}
    >
      <QueryContent query={query} skeleton={<ListSkeleton />}>
        {() => (
          <EmptyState
            illustration="occupants"
            title="No roll call in progress"
            message="Start one to account for everyone inside."
          />
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
