import type { ProfileSite } from '@/api/schema.gen';
import { formatCompactTime } from '@/lib/recent-time';
import { formatUtcOffset, toSiteTimestamp } from '@/lib/site-time';

/** Formats an instant in the site's time: "09:25" today, and "19 Jan, 09:25" on another day. */
export function formatSiteTime(epochMs: number, site: ProfileSite, nowMs: number): string {
  return formatCompactTime(toSiteTimestamp(epochMs, formatUtcOffset(site.utcOffsetMin)), nowMs);
}
