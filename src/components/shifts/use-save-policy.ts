import type { Policy } from '@/api/schema.gen';
import { showWriteToast } from '@/components/offline/write-toasts';
import { useUpdatePolicy } from '@/hooks/use-policy';

export function useSavePolicy(policy: Policy) {
  const updatePolicy = useUpdatePolicy();
  return async (changes: Partial<Policy>) =>
    showWriteToast(await updatePolicy.submit({ ...policy, ...changes }), 'Policy saved');
}
