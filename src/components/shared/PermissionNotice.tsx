import { useDeviceServices } from '@/services/context';

import { Banner } from './Banner';
import type { IconName } from './Icon';
import type { Action } from './types';

interface PermissionNoticeProps {
  icon: IconName;
  title: string;
  message: string;
  /** The way to continue without the permission, for example "Search by name". */
  alternative?: Action;
}

/** Explains a denied permission, with the way to continue and a link to the system settings. */
export function PermissionNotice({ alternative, ...bannerProps }: PermissionNoticeProps) {
  const { system } = useDeviceServices();
  return (
    <Banner
      {...bannerProps}
      action={{ label: 'Open settings', onPress: () => system.openSettings() }}
      secondaryAction={alternative}
    />
  );
}
