import Svg, { Path } from 'react-native-svg';

import { Box, Text } from '@/components/shared';
import { formatBadgeCode } from '@/lib/badge-code';
import { encodeCode128C } from '@/lib/code128';
import { theme } from '@/theme/theme';

/** A badge code as bars and digits, black on white. The quiet zones are its side margins. */
export function Barcode({ badgeCode }: { badgeCode: string }) {
  const { moduleCount, path } = encodeCode128C(badgeCode);
  return (
    <Box alignSelf="stretch" gap="s" backgroundColor="white">
      <Box accessible role="img" aria-label="Barcode">
        <Svg width="100%" height={64} viewBox={`0 0 ${moduleCount} 1`} preserveAspectRatio="none">
          <Path d={path} fill={theme.colors.black} />
        </Svg>
      </Box>
      <Text
        variant="label"
        color="black"
        textAlign="center"
        letterSpacing={2}
        maxFontSizeMultiplier={1.3}
        isTabular
      >
        {formatBadgeCode(badgeCode)}
      </Text>
    </Box>
  );
}
