import type { Deployment, Edition, Organisation } from '@/api/schema.gen';
import { formatCount } from '@/lib/format-text';

export const EDITION_LABELS: Record<Edition, string> = {
  small: 'Small',
  medium: 'Medium',
  large: 'Large',
};

export const DEPLOYMENT_LABELS: Record<Deployment, string> = {
  clientServer: 'Client-server',
  enterprise: 'Enterprise',
};

/** Names the rule that limits the organisation's sites, if one does. */
export function describeSiteLimit({ edition, deployment, siteUsage }: Organisation) {
  if (siteUsage.limit === undefined) return undefined;
  const subject =
    deployment === 'clientServer' ? 'A client-server deployment' : `The ${edition} edition`;
  return `${subject} allows ${formatCount(siteUsage.limit, 'site')}.`;
}
