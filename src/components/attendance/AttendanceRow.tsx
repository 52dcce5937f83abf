import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import type { AttendanceDay } from '@/api/schema.gen';
import { Avatar, Box, Card, Skeleton, SkeletonGroup, Tag, Text } from '@/components/shared';
import { useHasRoomForPicture } from '@/components/shared/use-is-large-text';
import { isDeepEqual } from '@/lib/is-deep-equal';

import { getDayAppearance, hasPunches } from './day-appearance';
import { WorkedTime, WorkedTimeSkeleton } from './WorkedTime';

const AVATAR_SIZE = 32;

interface AttendanceRowProps {
  day: AttendanceDay;
  today: string;
}

/** One person's day in the grid. It opens the day's punches. */
export const AttendanceRow = memo(function AttendanceRow({ day, today }: AttendanceRowProps) {
  const navigation = useNavigation();
  const hasRoomForPicture = useHasRoomForPicture();
  const appearance = getDayAppearance(day, today);
  const showsShift = !hasPunches(day) && day.duePart !== undefined && day.duePart !== 'none';

  return (
    <Card
      gap="sm"
      padding="sm"
      onPress={() =>
        navigation.navigate('AttendanceDay', { personId: day.personId, date: day.date })
      }
    >
      <Box flexDirection="row" alignItems="center" gap="sm">
        {hasRoomForPicture && (
          <Avatar name={day.personName} size={AVATAR_SIZE} tone={appearance.tone} />
        )}
        <Box
          flex={1}
          flexDirection="row"
          flexWrap="wrap"
          alignItems="center"
          justifyContent="space-between"
          columnGap="s"
          rowGap="xs"
        >
          <Text variant="rowTitle" flexShrink={1}>
            {day.personName}
          </Text>
          <Tag {...appearance} />
          {showsShift && (
            <Text variant="caption" width="100%">{`Shift ${day.shiftStart}–${day.shiftEnd}`}</Text>
          )}
        </Box>
      </Box>
      <WorkedTime day={day} tone={appearance.tone} />
      {day.hasPunchesDuringLeave && <Tag icon="flag" label="Punched during leave" tone="violet" />}
    </Card>
  );
}, isDeepEqual);

export function AttendanceRowsSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: 4 }, (_, index) => (
        <Card key={index} gap="sm" padding="sm">
          <Box flexDirection="row" alignItems="center" gap="sm">
            <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius="pill" />
            <Skeleton width="45%" height={14} />
          </Box>
          <WorkedTimeSkeleton />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
