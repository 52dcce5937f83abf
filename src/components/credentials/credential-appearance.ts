import type { CredentialKind, CredentialStatus } from '@/api/schema.gen';
import type { IconName, TagProps } from '@/components/shared';

export const CREDENTIAL_ICONS: Record<CredentialKind, IconName> = {
  card: 'card',
  biometric: 'finger-print',
  pin: 'keypad',
};

export const CREDENTIAL_STATUS_TAGS: Record<CredentialStatus, TagProps> = {
  active: { label: 'Active', tone: 'success' },
  suspended: { label: 'Suspended', tone: 'accent' },
  revoked: { label: 'Revoked', tone: 'neutral' },
};
