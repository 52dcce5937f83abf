import type { Person } from '@/api/schema.gen';
import { Avatar, Box } from '@/components/shared';

/** A person's avatar: grey while they are inactive, and with a green dot while they are on site. */
export function PersonAvatar({ person, size = 44 }: { person: Person; size?: number }) {
  const dotSize = Math.round(size * 0.25) + 4;
  return (
    <Box>
      <Avatar name={person.fullName} size={size} tone={person.active ? undefined : 'neutral'} />
      {person.presence?.isOnSite && (
        <Box
          role="img"
          aria-label="On site"
          position="absolute"
          right={-1}
          bottom={-1}
          width={dotSize}
          height={dotSize}
          borderRadius="pill"
          borderWidth={2}
          borderColor="card"
          backgroundColor="success"
        />
      )}
    </Box>
  );
}
