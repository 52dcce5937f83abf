import { EmptyState, Screen, ScreenHeader } from '@/components/shared';

/** Stands in for a screen about one site when the user does not have that site, or has none. */
export function NoSiteScreen({ title }: { title: string }) {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <EmptyState
        illustration="doors"
        title="No site to show"
        message="An administrator can add a site, or give you access to one."
      />
    </Screen>
  );
}
