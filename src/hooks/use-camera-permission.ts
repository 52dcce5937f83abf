import { useEffect, useState } from 'react';

import { useDeviceServices } from '@/services/context';
import type { CameraService, PermissionStatus } from '@/services/types';

import { useIsForeground } from './use-is-foreground';

async function resolvePermission(camera: CameraService): Promise<PermissionStatus> {
  const status = await camera.getPermission();
  return status === 'undetermined' ? camera.requestPermission() : status;
}

/** Asks for the camera once, and reads the answer again on return from the system settings. */
export function useCameraPermission(): PermissionStatus {
  const { camera } = useDeviceServices();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    if (isForeground) resolvePermission(camera).then(setStatus, () => setStatus('denied'));
  }, [camera, isForeground]);

  return status;
}
