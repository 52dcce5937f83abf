import { Box, Logo, Text } from '@/components/shared';
import { joinParts } from '@/lib/format-text';
import { formatDate } from '@/lib/format-time';
import type { VisitorWithCode } from '@/lib/visitor-text';

import { Barcode } from './Barcode';
import { VisitorAvatar } from './VisitorAvatar';

/** Two points for each of the barcode's 143 modules, which keeps its edges sharp. */
const BADGE_WIDTH = 286;
const LONG_NAME_LENGTH = 18;

interface VisitorBadgeProps {
  visitor: VisitorWithCode;
  /** A smaller photo and gaps, for a short window. */
  isCompact: boolean;
}

export function VisitorBadge({ visitor, isCompact }: VisitorBadgeProps) {
  const { fullName, company, hostName, stateAt, badgeCode } = visitor;
  return (
    <Box
      testID="visitor-badge"
      alignSelf="center"
      width={BADGE_WIDTH}
      gap={isCompact ? 's' : 'm'}
      paddingBottom="m"
      borderRadius="sheet"
      overflow="hidden"
      backgroundColor="white"
    >
      <Box
        flexDirection="row"
        alignItems="center"
        justifyContent="space-between"
        paddingHorizontal="m"
        paddingVertical="sm"
        backgroundColor="accent"
      >
        <Logo size={28} color="onAccent" />
        <Text variant="button" color="onAccent" letterSpacing={2}>
          VISITOR
        </Text>
      </Box>
      <Box alignSelf="center" marginTop="xs" borderRadius="pill" backgroundColor="card">
        <VisitorAvatar visitor={visitor} size={isCompact ? 72 : 104} />
      </Box>
      <Box paddingHorizontal="m">
        <Text
          variant={fullName.length > LONG_NAME_LENGTH ? 'heading' : 'title'}
          color="black"
          textAlign="center"
          maxFontSizeMultiplier={1.3}
        >
          {fullName}
        </Text>
        {company ? (
          <Text color="muted" textAlign="center">
            {company}
          </Text>
        ) : null}
        <Text variant="caption" color="muted" textAlign="center" marginTop="s">
          {joinParts(`Host ${hostName}`, formatDate(stateAt))}
        </Text>
      </Box>
      <Barcode badgeCode={badgeCode} />
    </Box>
  );
}
