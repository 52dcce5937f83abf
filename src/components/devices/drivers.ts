import type { Driver } from '@/api/schema.gen';
import type { IconName } from '@/components/shared';

interface DriverDetails {
  label: string;
  shortLabel: string;
  description: string;
  icon: IconName;
  /** The device decides from its own user list, so Lintel's access rules do not reach it. */
  isStandalone: boolean;
  readerIdField: { label: string; placeholder: string; hint: string };
  /** Absent when the gateway needs no address for the device. */
  addressHint?: string;
}

export const DRIVERS: Record<Driver, DriverDetails> = {
  uhppote: {
    label: 'UHPPOTE controller',
    shortLabel: 'UHPPOTE',
    description: 'Card readers. Lintel decides.',
    icon: 'hardware-chip',
    isStandalone: false,
    readerIdField: {
      label: 'Serial number and door',
      placeholder: '423187757-1',
      hint: 'The number on the controller, a hyphen, then the door from 1 to 4.',
    },
    addressHint: "Give the controller a fixed address on the gateway's network.",
  },
  zktecoAdms: {
    label: 'ZKTeco or eSSL terminal',
    shortLabel: 'ZKTeco',
    description: 'Fingerprint or face. Decides by itself.',
    icon: 'finger-print',
    isStandalone: true,
    readerIdField: {
      label: 'Serial number',
      placeholder: 'CKJX220041700',
      hint: "Shown in the terminal's system information.",
    },
    addressHint: "The gateway accepts this terminal's punches from this address only.",
  },
  hikvisionIsapi: {
    label: 'Hikvision terminal',
    shortLabel: 'Hikvision',
    description: 'Face or fingerprint. Decides by itself.',
    icon: 'scan-circle',
    isStandalone: true,
    readerIdField: {
      label: 'Reader ID',
      placeholder: 'lobby-terminal',
      hint: 'Any name that no other door at this site uses.',
    },
    addressHint: "Add the port if it isn't 80, as in 192.168.1.20:8080.",
  },
  api: {
    label: 'Own integration',
    shortLabel: 'Own integration',
    description: 'Your software sends the events.',
    icon: 'code-slash',
    isStandalone: false,
    readerIdField: {
      label: 'Reader ID',
      placeholder: 'main-entrance',
      hint: "The name that this reader's events carry.",
    },
  },
};
