import { Avatar, Box, Card, Tag, Text } from '@/components/shared';
import { useProfile } from '@/hooks/use-session';
import { ROLE_LABELS } from '@/lib/roles';

export function ProfileCard() {
  const { user, organisation } = useProfile();

  return (
    <Card flexDirection="row" alignItems="center" gap="m">
      <Avatar name={user.displayName} size={60} />
      <Box flex={1} gap="xs">
        <Box>
          <Text variant="subheading" numberOfLines={2}>
            {user.displayName}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {organisation.name}
          </Text>
        </Box>
        <Tag label={ROLE_LABELS[user.role]} tone="accent" />
      </Box>
    </Card>
  );
}
