import type { UnlockState } from '@/api/schema.gen';
import { Banner, type BannerProps } from '@/components/shared';

const BANNERS_BY_STATE: Record<UnlockState, BannerProps> = {
  pending: {
    tone: 'info',
    icon: 'hourglass-outline',
    title: 'Waiting for the gateway',
    message: 'The request expires after 10 seconds.',
  },
  delivered: {
    tone: 'info',
    icon: 'hourglass-outline',
    title: 'Unlocking',
    message: 'The gateway has the request.',
  },
  unlocked: {
    tone: 'success',
    icon: 'lock-open',
    title: 'The door was unlocked',
    message: 'It locks again by itself.',
  },
  failed: {
    tone: 'danger',
    title: "The door didn't unlock",
    message: "Its controller didn't confirm the request. Check its power and network.",
  },
  deniedInterlock: {
    tone: 'danger',
    title: 'Blocked by the interlock',
    message:
      'An interlocked door is open, offline or has just been unlocked. Try again once it is closed.',
  },
  expired: {
    tone: 'danger',
    title: 'The request expired',
    message: "The gateway didn't collect it in 10 seconds. It won't open the door later.",
  },
  unconfirmed: {
    tone: 'accent',
    title: "We couldn't confirm the unlock",
    message: 'The door may have been unlocked. Check it before you try again.',
  },
};

export function UnlockOutcome({ state }: { state: UnlockState }) {
  return <Banner {...BANNERS_BY_STATE[state]} />;
}
