import type { CredentialKind, PersonCredential } from '@/api/schema.gen';

export const CREDENTIAL_KIND_LABELS: Record<CredentialKind, string> = {
  card: 'Card',
  biometric: 'Biometric',
  pin: 'PIN',
};

/** How a sentence refers to each kind. */
export const CREDENTIAL_NOUNS: Record<CredentialKind, string> = {
  card: 'card',
  biometric: 'biometric',
  pin: 'PIN',
};

/** Names a credential: "Card 0042", "PIN". */
export function formatCredential({
  kind,
  value,
}: Pick<PersonCredential, 'kind' | 'value'>): string {
  return value ? `${CREDENTIAL_KIND_LABELS[kind]} ${value}` : CREDENTIAL_KIND_LABELS[kind];
}
