import { showToast } from '@/components/shared/Toast';
import { navigationRef } from '@/navigation/navigation-ref';
import type { QueuedWrite } from '@/store/write-queue';
import type { WriteResult } from '@/sync/write-sender';

/** Confirms a queued write: `sentTitle` if the server has it, otherwise that it is waiting. */
export function showWriteToast(result: WriteResult<unknown>, sentTitle: string): void {
  if (result.status === 'sent') return showToast({ title: sentTitle });
  showToast({
    tone: 'info',
    icon: 'cloud-upload',
    title: 'Will be sent when you reconnect',
    message: result.warning,
  });
}

export function showWriteFailureToast(write: QueuedWrite, errorMessage: string): void {
  showToast({
    tone: 'danger',
    title: `Not saved: ${write.label}`,
    message: errorMessage,
    onPress: () => navigationRef.navigate('PendingWrites'),
  });
}
