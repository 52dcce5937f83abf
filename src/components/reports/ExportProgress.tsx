import { ActivityIndicator } from 'react-native';

import { Box, Card, Text, TextLink } from '@/components/shared';
import type { DownloadProgress } from '@/services/types';
import { theme } from '@/theme/theme';

import { formatFileSize } from './report-text';

interface ExportProgressProps {
  progress: DownloadProgress;
  onCancel: () => void;
}

/** An export is streamed, so its size is unknown until it ends. */
export function ExportProgress({ progress: { bytesWritten }, onCancel }: ExportProgressProps) {
  return (
    <Card role="status" flexDirection="row" alignItems="center" gap="sm" paddingVertical="xs">
      <ActivityIndicator aria-label="Exporting" color={theme.colors.accent} />
      <Box flex={1}>
        <Text variant="rowTitle">Exporting CSV</Text>
        <Text variant="caption" isTabular>
          {bytesWritten > 0 ? `${formatFileSize(bytesWritten)} so far` : 'Preparing the file'}
        </Text>
      </Box>
      <TextLink label="Cancel" onPress={onCancel} />
    </Card>
  );
}
