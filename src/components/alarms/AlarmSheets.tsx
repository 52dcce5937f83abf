import type { Alarm } from '@/api/schema.gen';
import { showWriteToast } from '@/components/offline/write-toasts';
import { NoteSheet, showToast } from '@/components/shared';
import { useAcknowledgeAlarm, useResolveAlarm } from '@/hooks/use-alarms';
import { useSessionUser } from '@/hooks/use-session';
import { describeAlarm } from '@/lib/alarm-labels';
import { useDeviceServices } from '@/services/context';

interface AlarmSheetProps {
  alarm: Alarm;
  isOpen: boolean;
  onClose: () => void;
}

export function AcknowledgeSheet({ alarm, ...sheetProps }: AlarmSheetProps) {
  const user = useSessionUser();
  const { haptics } = useDeviceServices();
  const acknowledgeAlarm = useAcknowledgeAlarm();

  async function submitNote(note: string) {
    const result = await acknowledgeAlarm.submit(alarm, note || undefined);
    if (result.status === 'sent' && result.data.ackBy !== user.id) {
      showToast({
        tone: 'info',
        title: `${result.data.ackByName} acknowledged it first`,
        message: note ? "Your note wasn't added." : undefined,
      });
      return;
    }
    haptics.playFeedback('success');
    showWriteToast(result, 'Alarm acknowledged');
  }

  return (
    <NoteSheet
      {...sheetProps}
      title="Acknowledge alarm"
      subtitle={describeAlarm(alarm)}
      placeholder="Walking over now"
      submitLabel="Acknowledge"
      onSubmit={submitNote}
    />
  );
}

export function ResolveSheet({ alarm, ...sheetProps }: AlarmSheetProps) {
  const { haptics } = useDeviceServices();
  const resolveAlarm = useResolveAlarm();

  async function submitNote(note: string) {
    showWriteToast(await resolveAlarm.submit(alarm, note), 'Alarm resolved');
    haptics.playFeedback('success');
  }

  return (
    <NoteSheet
      {...sheetProps}
      title="Resolve alarm"
      subtitle={describeAlarm(alarm)}
      placeholder="What happened, and what did you do?"
      requiredMessage="Add a note to resolve this alarm."
      submitLabel="Resolve"
      onSubmit={submitNote}
    />
  );
}
