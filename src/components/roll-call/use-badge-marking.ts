import { useState } from 'react';

import { getErrorMessage } from '@/api/api-error';
import type { BannerProps } from '@/components/shared';
import { useRollCallEditor } from '@/hooks/use-roll-call';
import { buildBadgeDigest } from '@/lib/badge-digest';
import type { Occupant } from '@/lib/roster';
import { useDeviceServices } from '@/services/context';

/** Marks the holder of each scanned badge safe, and describes the latest scan. */
export function useBadgeMarking(siteId: string, occupants: Occupant[]) {
  const editor = useRollCallEditor(siteId);
  const { haptics } = useDeviceServices();
  const [result, setResult] = useState<BannerProps>();

  async function markHolder(code: string): Promise<BannerProps> {
    const digest = await buildBadgeDigest(siteId, code);
    const holder = occupants.find((occupant) => occupant.badgeDigests.includes(digest));
    if (!holder) {
      return {
        tone: 'accent',
        title: "This badge isn't on the list",
        message: 'Nobody was marked. Try searching for their name.',
      };
    }
    await editor.markOccupant(holder, true);
    return {
      tone: 'success',
      title: `${holder.fullName} is safe`,
      message: 'Scan the next badge.',
    };
  }

  async function handleScan(code: string) {
    const outcome = await markHolder(code).catch((error): BannerProps => ({
      tone: 'danger',
      message: getErrorMessage(error),
    }));
    haptics.playFeedback(outcome.tone === 'success' ? 'success' : 'error');
    setResult(outcome);
  }

  return { handleScan, result };
}
