import { useState } from 'react';

import {
  Banner,
  Box,
  Button,
  PermissionNotice,
  TextField,
  useFormField,
} from '@/components/shared';
import { usePendingAction } from '@/hooks/use-pending-action';
import { describeCoordinates, formatCoordinates, parseCoordinates } from '@/lib/coordinates';
import { useDeviceServices } from '@/services/context';
import type { PositionResult } from '@/services/types';

const MAX_LINK_LENGTH = 2000;

/** Takes coordinates as text, a map link or the phone's position, and shows how it read them. */
export function CoordinatesField({ name }: { name: string }) {
  const { location } = useDeviceServices();
  const { value, setValue } = useFormField<string>(name);
  const [positionStatus, setPositionStatus] = useState<PositionResult['status']>();
  const coordinates = parseCoordinates(value);

  const locatePhone = usePendingAction(async () => {
    const position = await location.getPosition();
    setPositionStatus(position.status);
    if (position.status === 'located') setValue(formatCoordinates(position));
  });

  return (
    <Box gap="s">
      <TextField
        name={name}
        kind="code"
        label="Coordinates"
        placeholder="41.8868, -87.6386"
        maxLength={MAX_LINK_LENGTH}
        hint={
          coordinates
            ? describeCoordinates(coordinates)
            : 'Type or paste coordinates, or paste a map link.'
        }
      />
      <Button
        label="Use my location"
        icon="locate-outline"
        variant="secondary"
        size="small"
        alignSelf="flex-start"
        isLoading={locatePhone.isPending}
        onPress={locatePhone.submit}
      />
      {positionStatus === 'denied' && (
        <PermissionNotice
          icon="location"
          title="Location is off for Lintel"
          message="Allow it in your phone's settings, or paste the coordinates from a map."
        />
      )}
      {positionStatus === 'unavailable' && (
        <Banner message="Your phone couldn't find its position. Try again outside, or paste the coordinates from a map." />
      )}
    </Box>
  );
}
