import { PersonField } from '@/components/people/PersonField';
import { DateField, FieldRow, SectionHeader, TextField, TimeField } from '@/components/shared';
import { SiteField } from '@/components/sites/SiteField';
import { useRole, useUserSites } from '@/hooks/use-session';

export function VisitorFields({ isWalkIn }: { isWalkIn: boolean }) {
  const isHost = useRole() === 'host';
  const hasSiteChoice = useUserSites().length !== 1;
  return (
    <>
      <TextField
        name="fullName"
        label="Full name"
        kind="name"
        autoComplete="off"
        placeholder="As on their ID"
        maxLength={120}
      />
      {!isHost && <PersonField name="hostPersonId" label="Host" filter={{ active: true }} />}
      <TextField name="company" label="Company" autoCapitalize="words" maxLength={120} isOptional />
      <TextField
        name="phone"
        label="Phone"
        kind="phone"
        autoComplete="off"
        maxLength={40}
        isOptional
      />
      <TextField
        name="email"
        label="E-mail"
        kind="email"
        autoComplete="off"
        hint={isWalkIn ? undefined : 'Their pass goes to this address.'}
        maxLength={254}
        isOptional
      />

      <SectionHeader title="Visit" />
      {hasSiteChoice && <SiteField name="siteId" />}
      {!isWalkIn && (
        <FieldRow hasDate>
          <DateField name="expectedDate" label="Date" />
          <TimeField name="expectedTime" label="Time" />
        </FieldRow>
      )}
      <TextField
        name="purpose"
        label="Purpose"
        placeholder="Meeting, interview, delivery…"
        maxLength={200}
        isOptional
      />
    </>
  );
}
