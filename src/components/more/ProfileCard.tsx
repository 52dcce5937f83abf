import { Avatar, Box, Card, Tag, Text, useHasRoomForPicture } from '@/components/shared';
import { useProfile } from '@/hooks/use-session';
import { ROLE_LABELS } from '@/lib/roles';

export function ProfileCard() {
  const { user, organisation } = useProfile();
  const hasRoomForPicture = useHasRoomForPicture();

  return (
    <Card flexDirection="row" alignItems="center" gap="m">
      {hasRoomForPicture && <Avatar name={user.displayName} size={60} />}
      <Box flex={1} gap="xs">
        <Box>
          <Text variant="subheading">{user.displayName}</Text>
          <Text variant="caption">{organisation.name}</Text>
        </Box>
        <Tag label={ROLE_LABELS[user.role]} tone="accent" />
      </Box>
    </Card>
  );
}
