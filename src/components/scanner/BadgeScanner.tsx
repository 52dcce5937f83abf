import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Box, IconButton, PermissionNotice } from '@/components/shared';
import { useCameraPermission } from '@/hooks/use-camera-permission';
import { useDeviceServices } from '@/services/context';

import { AimingGuide } from './AimingGuide';

interface BadgeScannerProps {
  /** Shown over the preview, for example "Hold the pass on the line". */
  prompt: string;
  /** How to go on without the camera, for example "Search by name instead.". */
  fallbackMessage: string;
  /** Ignores scans, for example while the previous one is handled or a sheet is open. */
  isPaused?: boolean;
  onScan: (code: string) => void;
}

/** Reads barcodes from the camera. A WedgeInput beside it adds hand scanners. */
export function BadgeScanner({ prompt, fallbackMessage, isPaused, onScan }: BadgeScannerProps) {
  const isFocused = useIsFocused();
  const { BarcodeScanner } = useDeviceServices();
  const permission = useCameraPermission();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (permission === 'denied') {
    return (
      <PermissionNotice icon="camera" title="Camera access is off" message={fallbackMessage} />
    );
  }
  if (isUnavailable) {
    return (
      <Banner
        icon="camera"
        title="The camera couldn't start"
        message={fallbackMessage}
        action={{ label: 'Retry', onPress: () => setIsUnavailable(false) }}
      />
    );
  }
  return (
    <Box height={232} borderRadius="card" overflow="hidden" backgroundColor="black">
      {/* A phone runs one preview at a time, so a covered screen must release the camera. */}
      {permission === 'granted' && isFocused && (
        <BarcodeScanner
          style={StyleSheet.absoluteFill}
          isPaused={isPaused}
          isTorchOn={isTorchOn}
          onScan={onScan}
          onUnavailable={() => setIsUnavailable(true)}
        />
      )}
      <AimingGuide prompt={prompt} />
      <Box position="absolute" top={8} right={8}>
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={isTorchOn ? 'Turn the torch off' : 'Turn the torch on'}
          isActive={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Box>
    </Box>
  );
}
