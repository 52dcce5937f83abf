import type { CredentialKind } from '@/api/schema.gen';
import { Banner } from '@/components/shared';
import { usePersonTerminals } from '@/hooks/use-devices';

interface TerminalsNoticeProps {
  personId: string;
  /** The credential being withdrawn. Omit it when the whole person is. */
  credentialKind?: CredentialKind;
}

/** Names the terminals that keep letting a person in after Lintel stops. */
export function TerminalsNotice({ personId, credentialKind }: TerminalsNoticeProps) {
  const { data, error, isPaused } = usePersonTerminals(personId);
  // Lintel's PINs are never stored on a terminal.
  if (credentialKind === 'pin') return null;

  if (!data && (error || isPaused)) {
    return (
      <Banner
        title="Check your terminals too"
        message="A fingerprint or face terminal keeps accepting this person until you remove them on it."
      />
    );
  }
  if (!data?.items.length) return null;

  const names = data.items.map(({ doorName, siteName }) => `• ${doorName}, ${siteName}`);
  return (
    <Banner
      icon="finger-print"
      title={`Also remove ${credentialKind ? 'it' : 'them'} from ${names.length === 1 ? 'this terminal' : 'these terminals'}`}
      message={['A terminal accepts anyone enrolled on it.', ...names].join('\n')}
    />
  );
}
