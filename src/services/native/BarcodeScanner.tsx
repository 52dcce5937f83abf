import { CameraView, type BarcodeScanningResult } from 'expo-camera';
import { useRef } from 'react';

import type { BarcodeScannerProps } from '../types';

/** A code counts as presented again once it has been out of view for this long. */
const RESCAN_INTERVAL_MS = 2_000;

export function BarcodeScanner({
  onScan,
  onUnavailable,
  isPaused,
  isTorchOn,
  style,
}: BarcodeScannerProps) {
  const lastDetection = useRef({ code: '', detectedAt: 0 });

  // The camera reports a code for every frame that shows it.
  function handleDetection({ data: code }: BarcodeScanningResult) {
    const detectedAt = Date.now();
    const isRepeat =
      code === lastDetection.current.code &&
      detectedAt - lastDetection.current.detectedAt < RESCAN_INTERVAL_MS;
    if (isPaused && !isRepeat) return;
    lastDetection.current = { code, detectedAt };
    if (!isRepeat) onScan(code);
  }

  return (
    <CameraView
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['code128'] }}
      onBarcodeScanned={handleDetection}
      onMountError={onUnavailable}
    />
  );
}
