import { useEffect } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, Platform } from 'react-native';

import { useIsForeground } from '@/hooks/use-is-foreground';
import { useDeviceServices } from '@/services/context';

const HAPTIC_INTERVAL_MS = 1_200;

/** While mounted, repeats a vibration and keeps the keyboard and Android back out of the way. */
export function useFireAlert(announcement: string): void {
  const { haptics } = useDeviceServices();
  const isForeground = useIsForeground();

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  useEffect(() => {
    if (!isForeground) return;
    haptics.playFeedback('error');
    const timer = setInterval(() => haptics.playFeedback('error'), HAPTIC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [haptics, isForeground]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);
}
