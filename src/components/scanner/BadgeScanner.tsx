import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Box, IconButton, PermissionNotice } from '@/components/shared';
import { useCameraPermission } from '@/hooks/use-camera-permission';
import { useDeviceServices } from '@/services/context';

import { AimingGuide } from './AimingGuide';
import { WedgeInput } from './WedgeInput';

interface BadgeScannerProps {
  /** Shown over the preview, for example "Hold the pass on the line". */
  prompt: string;
  /** How to go on without the camera, for example "Search by name instead.". */
  fallbackMessage: string;
  /** Ignores scans, for example while the previous one is handled or a sheet is open. */
  isPaused?: boolean;
  onScan: (code: string) => void;
}

/** Reads barcodes from the camera and from a keyboard-wedge scanner. */
export function BadgeScanner(props: BadgeScannerProps) {
  const isFocused = useIsFocused();
  return (
    <Box>
      <WedgeInput isActive={isFocused && !props.isPaused} onScan={props.onScan} />
      <CameraPreview {...props} isFocused={isFocused} />
    </Box>
  );
}

function CameraPreview({
  prompt,
  fallbackMessage,
  isPaused,
  isFocused,
  onScan,
}: BadgeScannerProps & { isFocused: boolean }) {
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
