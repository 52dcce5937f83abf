import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { AimingGuide } from '@/components/scanner/AimingGuide';
import {
  Banner,
  Box,
  IconButton,
  PermissionNotice,
  TextField,
  useFormField,
} from '@/components/shared';
import { useDeviceServices } from '@/services/context';

const SCANNER_HEIGHT = 208;

type ScannerState = 'closed' | 'scanning' | 'denied' | 'unavailable';

/** A card number that is typed, or scanned from the barcode on the card. */
export function CardNumberField({ name, maxLength }: { name: string; maxLength: number }) {
  const { BarcodeScanner, camera, haptics } = useDeviceServices();
  const { setValue } = useFormField<string>(name);
  const [scannerState, setScannerState] = useState<ScannerState>('closed');
  const isScanning = scannerState === 'scanning';

  const startScanning = async () => {
    Keyboard.dismiss();
    setScannerState((await camera.requestPermission()) === 'granted' ? 'scanning' : 'denied');
  };

  const acceptCode = (code: string) => {
    haptics.playFeedback('success');
    setValue(code);
    setScannerState('closed');
  };

  return (
    <>
      <TextField
        name={name}
        label="Card number"
        kind="code"
        hint="As the reader reports it. Leading zeros don't matter."
        maxLength={maxLength}
        shouldSubmitOnReturn
        accessory={
          <IconButton
            icon={isScanning ? 'videocam-off-outline' : 'barcode-outline'}
            label={isScanning ? 'Stop scanning' : 'Scan barcode'}
            variant="plain"
            color="accent"
            onPress={isScanning ? () => setScannerState('closed') : startScanning}
          />
        }
      />
      {isScanning && (
        <Box
          height={SCANNER_HEIGHT}
          borderRadius="card"
          borderWidth={2}
          borderColor="accent"
          overflow="hidden"
          backgroundColor="black"
        >
          <BarcodeScanner
            onScan={acceptCode}
            onUnavailable={() => setScannerState('unavailable')}
            style={StyleSheet.absoluteFill}
          />
          <AimingGuide prompt="Point the camera at the barcode" />
        </Box>
      )}
      {scannerState === 'denied' && (
        <PermissionNotice
          icon="camera-outline"
          title="The camera is off for Lintel"
          message="Type the number, or allow the camera to scan it."
        />
      )}
      {scannerState === 'unavailable' && (
        <Banner tone="neutral" message="The camera couldn't start. Type the number instead." />
      )}
    </>
  );
}
