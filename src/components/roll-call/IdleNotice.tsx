import type { RollCallProgress } from '@/api/schema.gen';
import { Banner, showErrorToast } from '@/components/shared';
import { useNow } from '@/hooks/use-now';
import { useRollCallEditor } from '@/hooks/use-roll-call';
import { isIdle } from '@/lib/roll-call';

/** Keeps an operator from trusting the marks of a roll call that nobody ended. */
export function IdleNotice({ siteId, rollCall }: { siteId: string; rollCall: RollCallProgress }) {
  const editor = useRollCallEditor(siteId);
  const nowMs = useNow();
  if (!isIdle(rollCall, nowMs)) return null;
  return (
    <Banner
      title="Nothing marked for over 30 minutes"
      message="If this is a new emergency, start again."
      action={{
        label: 'Start a new roll call',
        onPress: () => editor.startRollCall({ isDrill: false }).catch(showErrorToast),
      }}
    />
  );
}
