import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Alarm } from '@/api/schema.gen';
import { Box, Text } from '@/components/shared';
import { useNow } from '@/hooks/use-now';
import { formatCount, joinParts } from '@/lib/format-text';
import { formatAge, formatCompactTime } from '@/lib/recent-time';
import { useAlertRegistration } from '@/store/modals';

import { FireActions } from './FireActions';
import { FireBackground, FireBeacon } from './FireArtwork';
import { FireHeadcount } from './FireHeadcount';
import { useFireAlert } from './use-fire-alert';

/** Below this height a smaller beacon keeps the headcount above the buttons. */
const TALL_SCREEN_HEIGHT = 780;

interface FireBannerProps {
  alarm: Alarm;
  otherFireCount: number;
}

/** Covers the whole app while a fire alarm is open. */
export function FireBanner({ alarm, otherFireCount }: FireBannerProps) {
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const nowMs = useNow(1_000);
  const location = joinParts(alarm.siteName, alarm.doorName);
  useAlertRegistration();
  useFireAlert(`Fire alarm at ${location}`);

  return (
    <Box
      role="alertdialog"
      aria-modal
      aria-label="Fire alarm"
      backgroundColor="fireDeep"
      style={StyleSheet.absoluteFill}
    >
      <FireBackground />
      <Box flex={1} style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <ScrollView alwaysBounceVertical={false}>
          <Box alignItems="center" gap="m" paddingHorizontal="m" paddingTop="l">
            <FireBeacon size={height / fontScale >= TALL_SCREEN_HEIGHT ? 220 : 132} />
            <Box alignSelf="stretch" gap="xs" paddingBottom="sm">
              <Text role="heading" variant="display" textAlign="center" maxFontSizeMultiplier={1.2}>
                Fire alarm
              </Text>
              <Text fontSize={18} lineHeight={26} textAlign="center" maxFontSizeMultiplier={1.4}>
                {location}
              </Text>
              <Text textAlign="center" isTabular maxFontSizeMultiplier={1.4}>
                {joinParts(
                  `Raised ${formatCompactTime(alarm.raisedAt, nowMs)}`,
                  formatAge(alarm.raisedAt, nowMs),
                )}
              </Text>
            </Box>
            <FireHeadcount siteId={alarm.siteId} nowMs={nowMs} />
            {otherFireCount > 0 && (
              <Text variant="labelStrong" textAlign="center">
                {formatCount(otherFireCount, 'more fire alarm')} to acknowledge
              </Text>
            )}
          </Box>
        </ScrollView>
        <FireActions alarm={alarm} />
      </Box>
    </Box>
  );
}
