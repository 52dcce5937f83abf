import { useDeviceServices } from '@/services/context';

import { Banner } from './Banner';
import type { IconName } from './Icon';

interface PermissionNoticeProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Explains a denied permission, with a link to the system settings. */
export function PermissionNotice(bannerProps: PermissionNoticeProps) {
  const { system } = useDeviceServices();
  return (
    <Banner
      {...bannerProps}
      action={{ label: 'Open settings', onPress: () => system.openSettings() }}
    />
  );
}
