import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';

import type { BarcodeScannerProps } from '@/services/types';

import type { FakeDevice } from './fake-device';

const OUT_OF_FOCUS_COLORS = ['#3A4048', '#24282D', '#15171A'] as const;

export function createFakeBarcodeScanner(device: FakeDevice) {
  return function FakeBarcodeScanner({ onScan, isPaused, style }: BarcodeScannerProps) {
    useEffect(() => {
      if (!isPaused) return device.barcodeScans.subscribe(onScan);
    }, [isPaused, onScan]);

    return <LinearGradient testID="barcode-scanner" colors={OUT_OF_FOCUS_COLORS} style={style} />;
  };
}
