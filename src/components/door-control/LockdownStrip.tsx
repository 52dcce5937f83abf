import { useNavigation } from '@react-navigation/native';

import { AppStrip } from '@/components/app/AppStrip';
import { ActionSheet, useSheet } from '@/components/shared';
import { useLockdowns } from '@/hooks/use-door-control';
import { useCanOpenRoute } from '@/navigation/route-access';

/** Stays above every screen while any of the user's sites is in lockdown. */
export function LockdownStrip() {
  const navigation = useNavigation();
  const canOpenRoute = useCanOpenRoute();
  const lockdowns = useLockdowns(canOpenRoute('Lockdown'));
  const siteSheet = useSheet();
  const openLockdown = (siteId: string) => navigation.navigate('Lockdown', { siteId });

  const [newest] = lockdowns;
  if (!newest) return null;
  if (lockdowns.length === 1) {
    return (
      <AppStrip
        icon="lock-closed"
        title={`Lockdown at ${newest.siteName}`}
        message={newest.reason}
        onPress={() => openLockdown(newest.siteId)}
      />
    );
  }
  return (
    <>
      <AppStrip
        icon="lock-closed"
        title={`Lockdown at ${lockdowns.length} sites`}
        message={lockdowns.map(({ siteName }) => siteName).join(', ')}
        onPress={siteSheet.open}
      />
      <ActionSheet
        {...siteSheet.props}
        title="Sites in lockdown"
        actions={lockdowns.map(({ siteId, siteName, reason }) => ({
          label: siteName,
          description: reason,
          onPress: () => openLockdown(siteId),
        }))}
      />
    </>
  );
}
