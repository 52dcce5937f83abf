import { ActivityIndicator } from 'react-native';

import { Box, Card, Text } from '@/components/shared';
import { theme } from '@/theme/theme';

/** A commit is one transaction, so it has no fraction to report. */
export function CommitProgress({ title }: { title: string }) {
  return (
    <Card
      role="progressbar"
      aria-label={title}
      tone="accent"
      flexDirection="row"
      alignItems="center"
      gap="m"
    >
      <ActivityIndicator aria-hidden size="large" color={theme.colors.accent} />
      <Box flex={1} gap="xxs">
        <Text variant="subheading">{title}</Text>
        <Text variant="caption" color="accentLight">
          Each row is checked again, then all are saved together.
        </Text>
      </Box>
    </Card>
  );
}
