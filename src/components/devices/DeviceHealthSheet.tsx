import { useNavigation } from '@react-navigation/native';

import type { DeviceHealth } from '@/api/schema.gen';
import { Banner, Box, DetailList, MenuGroup, MenuRow, Sheet, Tag } from '@/components/shared';
import { formatNumber } from '@/lib/format-text';
import { formatDayAndTime } from '@/lib/format-time';
import { useCanOpenRoute } from '@/navigation/route-access';

import { DEVICE_CONDITIONS, formatClockDrift, listDeviceProblems } from './device-health-text';
import { DRIVERS } from './drivers';
import { StandaloneNotice } from './StandaloneNotice';

interface DeviceHealthSheetProps {
  device: DeviceHealth;
  nowMs: number;
  isOpen: boolean;
  onClose: () => void;
}

/** One device's figures, what is wrong with it, and what to do about that. */
export function DeviceHealthSheet({ device, nowMs, isOpen, onClose }: DeviceHealthSheetProps) {
  const navigation = useNavigation();
  const canOpenRoute = useCanOpenRoute();
  const driver = DRIVERS[device.driver];
  const condition = DEVICE_CONDITIONS[device.condition];

  const formatTimestamp = (timestamp?: string) =>
    timestamp ? formatDayAndTime(timestamp, nowMs) : 'Never';
  const openRoute = (route: 'DoorEvents' | 'DoorEditor') => {
    onClose();
    navigation.navigate(route, { doorId: device.doorId });
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={device.doorName} subtitle={driver.label}>
      <Box gap="sm">
        {listDeviceProblems(device).map((problem, index) => (
          <Banner key={problem.title} {...problem} tone={index === 0 ? condition.tone : 'accent'} />
        ))}
        <DetailList
          items={[
            { label: 'Status', value: <Tag {...condition} /> },
            { label: 'Last contact', value: formatTimestamp(device.lastHeartbeatAt) },
            { label: 'Last event', value: formatTimestamp(device.lastEventAt) },
            { label: 'Clock', value: formatClockDrift(device.clockDriftSec) },
            { label: 'Waiting to be sent', value: formatNumber(device.backlogCount) },
            { label: 'Flagged in 7 days', value: formatNumber(device.flaggedCount) },
          ]}
        />
        {driver.isStandalone && <StandaloneNotice />}
        <MenuGroup>
          <MenuRow
            label="Door events"
            icon="swap-horizontal"
            onPress={() => openRoute('DoorEvents')}
          />
          {canOpenRoute('DoorEditor') && (
            <MenuRow label="Door settings" icon="options" onPress={() => openRoute('DoorEditor')} />
          )}
        </MenuGroup>
      </Box>
    </Sheet>
  );
}
