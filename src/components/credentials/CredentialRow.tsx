import type { PersonCredential } from '@/api/schema.gen';
import { getWriteTag } from '@/components/offline/WriteStatusTag';
import { Box, IconBadge, ListRow, Tag, Text } from '@/components/shared';
import { usePendingWrite } from '@/hooks/use-pending-writes';
import { formatCredential } from '@/lib/credential-labels';
import { formatDateWithYear } from '@/lib/format-time';

import { CREDENTIAL_ICONS, CREDENTIAL_STATUS_TAGS } from './credential-appearance';

interface CredentialRowProps {
  credential: PersonCredential;
  onPress?: () => void;
}

export function CredentialRow({ credential, onPress }: CredentialRowProps) {
  const { kind, status, issuedAt, revokedAt } = credential;
  const write = usePendingWrite(credential.id);
  const statusTag = CREDENTIAL_STATUS_TAGS[status];
  const isEnrolmentPending = write?.row !== undefined;
  return (
    <ListRow
      leading={<IconBadge icon={CREDENTIAL_ICONS[kind]} tone={statusTag.tone} />}
      title={formatCredential(credential)}
      subtitle={
        revokedAt
          ? `Until ${formatDateWithYear(revokedAt)}`
          : `Issued ${formatDateWithYear(issuedAt)}`
      }
      tag={isEnrolmentPending ? undefined : statusTag}
      onPress={onPress}
    >
      {write && (
        <Box
          flexDirection="row"
          flexWrap="wrap"
          alignItems="center"
          gap="s"
          paddingHorizontal="xxs"
        >
          <Tag {...getWriteTag(write)} />
          <Text
            variant="caption"
            color={write.state === 'queued' ? 'accent' : 'danger'}
            flexShrink={1}
          >
            {write.state === 'refused' ? write.errorMessage : write.queuedWarning}
          </Text>
        </Box>
      )}
    </ListRow>
  );
}
