import type { DeviceHealth } from '@/api/schema.gen';
import { Box, Icon, IconBadge, ListRow, Text } from '@/components/shared';
import { formatRelativeTime } from '@/lib/format-time';

import { DEVICE_CONDITIONS, listDeviceProblems } from './device-health-text';
import { DRIVERS } from './drivers';

interface DeviceHealthRowProps {
  device: DeviceHealth;
  nowMs: number;
  onPress: () => void;
}

/** A device's condition, the time of its last event and each of its problems. */
export function DeviceHealthRow({ device, nowMs, onPress }: DeviceHealthRowProps) {
  const driver = DRIVERS[device.driver];
  const condition = DEVICE_CONDITIONS[device.condition];

  return (
    <ListRow
      leading={<IconBadge icon={driver.icon} tone={condition.tone} />}
      title={device.doorName}
      subtitle={driver.shortLabel}
      tag={condition}
      meta={device.lastEventAt ? formatRelativeTime(device.lastEventAt, nowMs) : 'No events'}
      onPress={onPress}
    >
      {listDeviceProblems(device).map(({ title }) => (
        <Box key={title} flexDirection="row" alignItems="center" gap="s" paddingHorizontal="xxs">
          <Icon name="alert-circle" size={16} color={condition.tone} />
          <Text variant="caption" color={condition.tone} flex={1}>
            {title}
          </Text>
        </Box>
      ))}
    </ListRow>
  );
}
