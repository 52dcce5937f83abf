import type { AntiPassbackMode } from '@/api/schema.gen';

export const ANTI_PASSBACK_MODES: {
  [Mode in AntiPassbackMode]: { value: Mode; label: string; explanation: string };
} = {
  off: {
    value: 'off',
    label: 'Off',
    explanation: 'A card can be used to come in again without going out first.',
  },
  soft: {
    value: 'soft',
    label: 'Soft',
    explanation:
      'Someone who comes in or goes out twice in a row is let through, and the event gets a warning.',
  },
  hard: {
    value: 'hard',
    label: 'Hard',
    explanation:
      "Someone who comes in or goes out twice in a row is refused, so a card can't be passed back to another person. The site needs an exit reader.",
  },
};
