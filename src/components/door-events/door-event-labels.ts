import type { AccessResult, DenialReason, Direction, DoorEvent } from '@/api/schema.gen';
import type { TagProps } from '@/components/shared';

export const DIRECTION_LABELS: Record<Direction, string> = { in: 'In', out: 'Out' };

export const ACCESS_RESULT_LABELS: Record<AccessResult, string> = {
  granted: 'Granted',
  deniedRestricted: 'Denied: restricted',
  deniedAntipassback: 'Denied: anti-passback',
  deniedInterlock: 'Denied: interlock',
  unknownCredential: 'Denied: unknown credential',
};

export const DENIAL_REASONS: Record<DenialReason, { label: string; explanation: string }> = {
  unknownCredential: {
    label: 'Not enrolled',
    explanation: "This credential doesn't belong to anyone in Lintel.",
  },
  credentialSuspended: {
    label: 'Card suspended',
    explanation: 'This credential opens no door until it is reactivated.',
  },
  credentialRevoked: {
    label: 'Card revoked',
    explanation: 'This credential was withdrawn. Someone else may be holding it.',
  },
  personInactive: {
    label: 'Person inactive',
    explanation: 'This person was deactivated, so none of their credentials open a door.',
  },
  noAccessGroup: {
    label: 'No access group',
    explanation: 'This person needs an access group before any door opens for them.',
  },
  doorNotInGroup: {
    label: 'Door not in group',
    explanation: "This person's access group doesn't include this door.",
  },
  outsideHours: {
    label: 'Outside hours',
    explanation: "This person's access group includes this door, but not at this time.",
  },
  lockdown: {
    label: 'Site in lockdown',
    explanation: 'Nobody can enter during a lockdown. Leaving is still allowed.',
  },
  alreadyInside: {
    label: 'Already inside',
    explanation: "This person hadn't swiped out since their last entry.",
  },
  alreadyOutside: {
    label: 'Already outside',
    explanation: "This person hadn't swiped in since their last exit.",
  },
  partnerDoorOpen: {
    label: 'Partner door open',
    explanation: 'This door opens only while every door interlocked with it is closed.',
  },
  deniedByDevice: {
    label: 'Denied by the reader',
    explanation: "The reader made this decision itself and didn't say why.",
  },
  notUnlocked: {
    label: "Door didn't unlock",
    explanation: "The door wasn't released in time. Swiping again usually works.",
  },
  pinOffline: {
    label: 'PIN used offline',
    explanation: "PINs can't be checked while the gateway is cut off from the server.",
  },
};

export function getEventTitle({ personName, credentialKind }: DoorEvent): string {
  if (personName) return personName;
  if (credentialKind === 'card') return 'Unknown card';
  return credentialKind === 'pin' ? 'Unknown PIN' : 'Unknown person';
}

export function getEventTag({ result, warning }: DoorEvent): TagProps {
  if (result !== 'granted') return { label: 'Denied', tone: 'danger' };
  if (warning) return { label: 'Granted', tone: 'accent', icon: 'warning' };
  return { label: 'Granted', tone: 'success' };
}

/** Returns what is unusual about the event, in a few words, if anything is. */
export function getEventRemark({
  denialReason,
  warning,
  clockFlag,
}: DoorEvent): string | undefined {
  if (denialReason) return DENIAL_REASONS[denialReason].label;
  if (warning) return 'Anti-passback warning';
  return clockFlag && 'Reader clock wrong';
}
