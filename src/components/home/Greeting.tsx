import { Box, Text } from '@/components/shared';
import { useSiteToday } from '@/hooks/use-selected-site';
import { useSessionUser } from '@/hooks/use-session';
import { formatDate } from '@/lib/format-time';

export function Greeting() {
  const { displayName } = useSessionUser();
  const today = useSiteToday();
  return (
    <Box paddingHorizontal="xxs" paddingVertical="xs">
      <Text variant="caption">{formatDate(today)}</Text>
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
        Hello, {displayName}
      </Text>
    </Box>
  );
}
