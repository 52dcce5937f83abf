import { RecentDoorEvents } from '@/components/door-events/RecentDoorEvents';
import { useSessionUser } from '@/hooks/use-session';

export function SiteActivity({ siteId }: { siteId: string }) {
  return (
    <RecentDoorEvents
      title="Recent activity"
      filter={{ siteId }}
      emptyMessage="They appear here as people swipe in and out."
    />
  );
}

/** For a host, to whom the server gives only their own punches. */
export function OwnPunches() {
  if (!useSessionUser().personId) return null;
  return (
    <RecentDoorEvents
      title="Your recent punches"
      filter={{}}
      omittedName="person"
      emptyMessage="They appear here when you swipe in or out."
    />
  );
}
