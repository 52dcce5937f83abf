import type { Tone } from '@/theme/theme';

import type { IconName } from './Icon';

/** The default icon of a banner or toast in each tone. */
export const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'warning',
  danger: 'alert-circle',
  success: 'checkmark-circle',
  info: 'information-circle',
  violet: 'information-circle',
  neutral: 'information-circle',
};
