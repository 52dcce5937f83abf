import type { AttendanceDayDetail } from '@/api/schema.gen';
import { Avatar, Box, Card, Tag, Text } from '@/components/shared';
import { useHasRoomForPicture } from '@/components/shared/use-is-large-text';
import { useSiteToday } from '@/hooks/use-selected-site';
import { joinParts } from '@/lib/format-text';

import { getDayAppearance } from './day-appearance';
import { WorkedTime } from './WorkedTime';

/** Whose day it is, with its status, shift and figures. */
export function DaySummary({ detail: { day, shift, siteName } }: { detail: AttendanceDayDetail }) {
  const hasRoomForPicture = useHasRoomForPicture();
  const appearance = getDayAppearance(day, useSiteToday());
  return (
    <Card gap="sm">
      <Box flexDirection="row" alignItems="center" gap="sm">
        {hasRoomForPicture && <Avatar name={day.personName} tone={appearance.tone} />}
        <Box flex={1}>
          <Text variant="subheading">{day.personName}</Text>
          <Text variant="caption">{joinParts(day.employeeCode, siteName)}</Text>
        </Box>
      </Box>
      <Box
        flexDirection="row"
        flexWrap="wrap"
        alignItems="center"
        justifyContent="space-between"
        gap="s"
      >
        <Text variant="label" flexShrink={1}>
          {shift ? joinParts(`${day.shiftStart}–${day.shiftEnd}`, shift.name) : 'No fixed hours'}
        </Text>
        <Tag {...appearance} />
      </Box>
      <WorkedTime day={day} tone={appearance.tone} />
    </Card>
  );
}
