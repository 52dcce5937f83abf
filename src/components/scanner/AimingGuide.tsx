import Svg, { Path } from 'react-native-svg';

import { Box, Text } from '@/components/shared';
import { theme } from '@/theme/theme';

const CORNERS_PATH =
  'M2 28V16A14 14 0 0 1 16 2h14M210 2h14a14 14 0 0 1 14 14v12M238 76v12a14 14 0 0 1-14 14h-14M30 102H16A14 14 0 0 1 2 88V76';

/** The frame and line over the preview. iOS reads Code 128 reliably only across the centre. */
export function AimingGuide({ prompt }: { prompt: string }) {
  return (
    <Box flex={1} alignItems="center" justifyContent="center">
      <Svg width={240} height={104} fill="none" strokeLinecap="round">
        <Path d={CORNERS_PATH} stroke={theme.colors.white} strokeWidth={3} />
        <Path d="M16 52h208" stroke={theme.colors.accentBorder} strokeWidth={8} />
        <Path d="M16 52h208" stroke={theme.colors.accent} strokeWidth={2} />
      </Svg>
      <Box
        position="absolute"
        bottom={16}
        maxWidth="92%"
        paddingHorizontal="sm"
        paddingVertical="xs"
        borderRadius="card"
        backgroundColor="backdrop"
      >
        <Text variant="label" textAlign="center" maxFontSizeMultiplier={1.3} aria-live="polite">
          {prompt}
        </Text>
      </Box>
    </Box>
  );
}
