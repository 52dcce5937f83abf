import type { DeliveryStates, Visitor } from '@/api/schema.gen';

import { joinParts } from './format-text';

/** HR gets no badge code, and a visit that is still queued has none yet. */
export type VisitorWithCode = Visitor & { badgeCode: string };

const CHANNEL_LABELS = { push: 'push', sms: 'SMS', email: 'e-mail' } as const;
const CHANNELS = ['push', 'sms', 'email'] as const;

export function hasBadgeCode(visitor: Visitor): visitor is VisitorWithCode {
  return visitor.badgeCode !== undefined;
}

/** True while the visitor can still arrive. */
export function isAwaited({ state }: Visitor): boolean {
  return state === 'expected' || state === 'noShow';
}

export function isOverdue({ state, overdueAt }: Visitor, nowMs: number): boolean {
  return state === 'onSite' && overdueAt !== undefined && nowMs > Date.parse(overdueAt);
}

/** Returns "Lena" for "Lena Fischer", and the whole name if it starts with a title or initial. */
export function getShortName({ fullName }: Visitor): string {
  const [firstWord = fullName] = fullName.split(' ');
  return /^(mr|mrs|ms|mx|dr|prof|.|.*[.,])$/i.test(firstWord) ? fullName : firstWord;
}

/** Returns "Nordlicht · for Priya Nair". */
export function describeVisit({ company, purpose, isWalkIn, hostName }: Visitor): string {
  return joinParts(company || purpose || (isWalkIn && 'Walk-in'), `for ${hostName}`);
}

export function isSending(states: DeliveryStates): boolean {
  return CHANNELS.some((channel) => states[channel] === 'pending');
}

/** Says that the host was told only for the channels whose message went out. */
export function describeHostAlert(hostName: string, states: DeliveryStates) {
  const sentLabels = CHANNELS.filter((channel) => states[channel] === 'sent').map(
    (channel) => CHANNEL_LABELS[channel],
  );
  if (sentLabels.length > 0) {
    const channelList = sentLabels.join(', ').replace(/, ([^,]+)$/, ' and $1');
    return { text: `${hostName} was told by ${channelList}.`, needsAction: false };
  }
  if (states.inApp === 'sent')
    return { text: `${hostName} was told in the app.`, needsAction: false };
  if (isSending(states)) return { text: `Trying to reach ${hostName}…`, needsAction: false };
  return { text: `No message has reached ${hostName}. Let them know yourself.`, needsAction: true };
}
