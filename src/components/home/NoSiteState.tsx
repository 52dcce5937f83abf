import { EmptyState } from '@/components/shared';

export function NoSiteState() {
  return (
    <EmptyState
      illustration="doors"
      title="No site yet"
      message="Ask your administrator to give you access to a site."
    />
  );
}
