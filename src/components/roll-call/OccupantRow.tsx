import { memo } from 'react';

import type { OccupantStatus } from '@/api/schema.gen';
import {
  Box,
  Card,
  Icon,
  IconButton,
  PressableBox,
  Text,
  useIsLargeText,
} from '@/components/shared';
import { joinParts } from '@/lib/format-text';
import type { Occupant } from '@/lib/roster';

import { OCCUPANT_STATUSES } from './occupant-statuses';

const MARK_SIZE = 36;

interface OccupantRowProps {
  occupant: Occupant;
  status: OccupantStatus;
  lastSeenLabel: string;
  onMark: (occupant: Occupant, isSafe: boolean) => void;
  onCall: (occupant: Occupant) => void;
}

/** A checkbox for "safe". Marking it never changes its height, so no other row moves. */
export const OccupantRow = memo(function OccupantRow({
  occupant,
  status,
  lastSeenLabel,
  onMark,
  onCall,
}: OccupantRowProps) {
  const isLargeText = useIsLargeText();
  const { fullName, hostName, lastDoorName, isInside } = occupant;
  const isSafe = status === 'safe';
  const { label, tone } = OCCUPANT_STATUSES[status];
  const lastSeen = hostName
    ? joinParts(isInside ? 'Checked in' : 'Checked out', lastSeenLabel)
    : joinParts(!isInside && 'Out', lastDoorName, lastSeenLabel);
  const visit = hostName && `Visitor of ${hostName}`;

  return (
    <Card
      padding="none"
      flexDirection={isLargeText ? 'column' : 'row'}
      tone={isSafe ? 'success' : undefined}
    >
      <PressableBox
        role="checkbox"
        aria-checked={isSafe}
        aria-label={joinParts(fullName, label, visit, lastSeen)}
        onPress={() => onMark(occupant, !isSafe)}
        flex={isLargeText ? undefined : 1}
        flexDirection="row"
        alignItems="center"
        gap="sm"
        padding="sm"
      >
        <Box
          width={MARK_SIZE}
          height={MARK_SIZE}
          alignItems="center"
          justifyContent="center"
          borderRadius="pill"
          borderWidth={2}
          borderColor={tone}
          backgroundColor={isSafe ? 'success' : `${tone}Tint`}
        >
          {isSafe && <Icon name="checkmark-sharp" size={22} color="black" />}
        </Box>
        <Box flex={1} gap="xxs">
          <Text variant="rowTitle">{fullName}</Text>
          {visit ? (
            <Text variant="caption" color="violet">
              {visit}
            </Text>
          ) : null}
          <Text variant="caption">{lastSeen}</Text>
        </Box>
      </PressableBox>
      {occupant.phone || occupant.hostPhone ? (
        <Box
          alignItems="flex-end"
          justifyContent="center"
          paddingRight="sm"
          paddingBottom={isLargeText ? 'sm' : 'none'}
        >
          <IconButton
            icon="call-outline"
            label={`Call ${fullName}`}
            onPress={() => onCall(occupant)}
          />
        </Box>
      ) : null}
    </Card>
  );
});
