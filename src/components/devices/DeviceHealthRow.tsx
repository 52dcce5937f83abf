import type { DeviceHealth, DeviceWarning } from '@/api/schema.gen';
import { Box, Icon, IconBadge, ListRow, Text, useIsLargeText } from '@/components/shared';
import { formatNumber, joinParts } from '@/lib/format-text';
import { formatRelativeTime } from '@/lib/format-time';

import { DEVICE_CONDITIONS, formatClockDrift, listDeviceProblems } from './device-health-text';
import { DRIVERS } from './drivers';

interface DeviceHealthRowProps {
  device: DeviceHealth;
  nowMs: number;
  onPress: () => void;
}

export function DeviceHealthRow({ device, nowMs, onPress }: DeviceHealthRowProps) {
  const driver = DRIVERS[device.driver];
  const condition = DEVICE_CONDITIONS[device.condition];
  const [problem] = listDeviceProblems(device);
  const hasWarning = (warning: DeviceWarning) => device.warnings.includes(warning);

  return (
    <ListRow
      leading={<IconBadge icon={driver.icon} tone={condition.tone} />}
      title={device.doorName}
      subtitle={joinParts(driver.shortLabel, driver.isStandalone && 'Decides by itself')}
      tag={condition}
      onPress={onPress}
    >
      <Box flexDirection="row" flexWrap="wrap" rowGap="s" paddingHorizontal="xxs">
        <Figure
          label="Last event"
          value={device.lastEventAt && formatRelativeTime(device.lastEventAt, nowMs)}
          width="30%"
        />
        <Figure
          label="Clock"
          value={device.clockDriftSec !== undefined && formatClockDrift(device.clockDriftSec)}
          hasWarning={hasWarning('clockDrift')}
          width="32.5%"
        />
        <Figure
          label="Waiting"
          value={device.backlogCount > 0 && formatNumber(device.backlogCount)}
          hasWarning={hasWarning('backlog')}
        />
        <Figure
          label="Flagged"
          value={device.flaggedCount > 0 && formatNumber(device.flaggedCount)}
          hasWarning={hasWarning('flaggedEvents')}
        />
      </Box>
      {problem && (
        <Box flexDirection="row" alignItems="center" gap="xs" paddingHorizontal="xxs">
          <Icon name="alert-circle" size={16} color={condition.tone} />
          <Text variant="caption" color={condition.tone} flex={1}>
            {problem.title}
          </Text>
        </Box>
      )}
    </ListRow>
  );
}

interface FigureProps {
  label: string;
  value: string | false | undefined;
  hasWarning?: boolean;
  width?: `${number}%`;
}

function Figure({ label, value, hasWarning, width = '18.5%' }: FigureProps) {
  const isLargeText = useIsLargeText();
  return (
    <Box width={isLargeText ? '50%' : width}>
      <Text variant="micro">{label}</Text>
      <Text
        variant="labelStrong"
        fontSize={13}
        color={hasWarning ? 'accent' : 'textPrimary'}
        marginRight="xs"
        isTabular
      >
        {value || '–'}
      </Text>
    </Box>
  );
}
