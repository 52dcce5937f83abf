import { getErrorMessage } from '@/api/api-error';
import { showToast } from '@/components/shared';

export function showErrorToast(error: unknown): void {
  showToast({ tone: 'danger', title: getErrorMessage(error) });
}
