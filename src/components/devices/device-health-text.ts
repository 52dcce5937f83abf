import { secondsInDay } from 'date-fns/constants';

import type { DeviceCondition, DeviceFault, DeviceHealth, DeviceWarning } from '@/api/schema.gen';
import { formatCount } from '@/lib/format-text';
import { formatSeconds } from '@/lib/format-time';
import type { Tone } from '@/theme/theme';

// Devices report whole seconds, so a smaller drift is rounding.
const MAX_NEGLIGIBLE_DRIFT_SEC = 3;

interface DeviceProblem {
  title: string;
  message: string;
}

export const DEVICE_CONDITIONS: Record<DeviceCondition, { label: string; tone: Tone }> = {
  healthy: { label: 'Online', tone: 'success' },
  warning: { label: 'Warning', tone: 'accent' },
  offline: { label: 'Offline', tone: 'danger' },
};

const FAULTS: Record<DeviceFault, DeviceProblem> = {
  unreachable: {
    title: "The gateway can't reach it",
    message: 'Check its power, network cable and IP address.',
  },
  unauthorised: {
    title: 'It refused the password',
    message: "Correct the terminal sign-in in the door's settings.",
  },
  misconfigured: {
    title: 'Its settings are incomplete',
    message: "Check the IP address, serial number and terminal sign-in in the door's settings.",
  },
  wrongAddress: {
    title: 'It connects from another address',
    message: "Its punches are refused until the door's IP address matches the terminal's.",
  },
  unsupportedMode: {
    title: "It's in access-control mode",
    message: 'On the terminal, change the device type to time and attendance.',
  },
  listenerDisabled: {
    title: "The gateway isn't listening for terminals",
    message: 'Ask whoever installed the gateway to set its listening address for terminals.',
  },
};

const NEVER_CONNECTED: DeviceProblem = {
  title: "It hasn't connected yet",
  message: "Check that the site's gateway is running and that the device is on its network.",
};

const NO_CONTACT: DeviceProblem = {
  title: 'It has stopped reporting',
  message: "Check that the device and the site's gateway have power and network.",
};

const WARNINGS: Record<DeviceWarning, (device: DeviceHealth) => DeviceProblem> = {
  clockDrift: ({ clockDriftSec }) => ({
    title: `Its clock is ${formatClockDrift(clockDriftSec)}`,
    message: 'Set the time on the device. Its punches carry the time that it shows.',
  }),
  backlog: ({ backlogCount }) => ({
    title: `${formatCount(backlogCount, 'event')} waiting to be sent`,
    message: 'They are safe on the gateway and are sent in order.',
  }),
  rejectedRecords: ({ rejectedCount }) => ({
    title: `${formatCount(rejectedCount, 'record')} couldn't be stored`,
    message:
      "If the device doesn't say in or out, change the door's direction. The gateway's log names each record.",
  }),
  noHeartbeat: () => ({
    title: "It doesn't report its health",
    message: "Its events arrive, but Lintel can't tell when it goes offline.",
  }),
  flaggedEvents: ({ flaggedCount }) => ({
    title: `${formatCount(flaggedCount, 'event')} with an impossible time`,
    message: "They are kept, but don't count towards attendance. Check the device's clock battery.",
  }),
};

export function formatClockDrift(clockDriftSec: number | undefined): string {
  if (clockDriftSec === undefined) return 'Unknown';
  const seconds = Math.abs(clockDriftSec);
  if (seconds <= MAX_NEGLIGIBLE_DRIFT_SEC) return 'On time';
  const amount =
    seconds < secondsInDay
      ? formatSeconds(seconds)
      : formatCount(Math.round(seconds / secondsInDay), 'day');
  return `${amount} ${clockDriftSec > 0 ? 'fast' : 'slow'}`;
}

/** Lists what is wrong with a device, the most serious first. */
export function listDeviceProblems(device: DeviceHealth): DeviceProblem[] {
  const warnings = device.warnings.map((warning) => WARNINGS[warning](device));
  if (device.condition !== 'offline') return warnings;
  if (device.fault) return [FAULTS[device.fault], ...warnings];
  return [device.lastHeartbeatAt ? NO_CONTACT : NEVER_CONNECTED, ...warnings];
}
