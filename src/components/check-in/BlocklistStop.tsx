import { StackActions, useNavigation } from '@react-navigation/native';

import type { VisitorScreening } from '@/api/schema.gen';
import { BlockEntryDetails } from '@/components/blocklist/BlockEntryDetails';
import {
  Button,
  DetailList,
  Hero,
  NoteSheet,
  Sheet,
  showErrorToast,
  showToast,
  useSheet,
} from '@/components/shared';
import { useRole } from '@/hooks/use-session';
import { useDenyVisitor } from '@/hooks/use-visitor-writes';
import { isTab } from '@/navigation/tabs';

interface BlocklistStopProps {
  screening: VisitorScreening;
  onOverride: (note: string) => unknown;
  onClose: () => void;
}

/** The red stop: final for a full match, and a decision for a partial one. */
export function BlocklistStop(props: BlocklistStopProps) {
  return props.screening.outcome === 'denied' ? (
    <DenialSheet {...props} />
  ) : (
    <ReviewSheet {...props} />
  );
}

function describeStop({ outcome, matches: [match] }: VisitorScreening): string {
  if (!match || (outcome === 'denied' && match.kind !== 'full')) {
    return 'Entry has already been denied for this visit.';
  }
  const findings = {
    full: match.entry.phone
      ? 'This name and phone number are on the blocklist.'
      : 'This name is on the blocklist.',
    name: "The name is on the blocklist, but the phone number doesn't confirm it.",
    phone: 'The phone number is on the blocklist under another name.',
  };
  return `${findings[match.kind]} Security has been alerted.`;
}

function MatchedEntries({ screening }: Pick<BlocklistStopProps, 'screening'>) {
  return screening.matches.map(({ entry }) => (
    <BlockEntryDetails key={entry.id} entry={entry} tone="danger" />
  ));
}

function DenialSheet({ screening, onClose }: BlocklistStopProps) {
  const navigation = useNavigation();
  const hasVisitorsTab = isTab('Visitors', useRole());
  const returnToVisitors = () =>
    navigation.dispatch(
      hasVisitorsTab
        ? StackActions.popTo('Tabs', { screen: 'Visitors' })
        : StackActions.popTo('Visitors'),
    );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Do not admit"
      isHeaderHidden
      footer={<Button variant="secondary" label="Back to visitors" onPress={returnToVisitors} />}
    >
      <Hero
        icon="hand-left"
        tone="danger"
        title="Do not admit"
        titleColor="danger"
        subtitle={describeStop(screening)}
      />
      <MatchedEntries screening={screening} />
    </Sheet>
  );
}

function ReviewSheet({ screening, onOverride, onClose }: BlocklistStopProps) {
  const { visitor } = screening;
  const denyVisitor = useDenyVisitor();
  const noteSheet = useSheet();

  const denyEntry = async () => {
    try {
      await denyVisitor.submit(visitor.id);
      showToast({
        tone: 'danger',
        icon: 'hand-left',
        title: `Entry denied to ${visitor.fullName}`,
      });
      onClose();
    } catch (error) {
      showErrorToast(error);
    }
  };

  const footer = (
    <>
      <Button
        variant="dangerSolid"
        label="Deny entry"
        isLoading={denyVisitor.isPending}
        onPress={denyEntry}
      />
      <Button
        variant="secondary"
        label="Continue with a note"
        isDisabled={denyVisitor.isPending}
        onPress={noteSheet.open}
      />
    </>
  );

  return (
    <>
      <Sheet isOpen onClose={onClose} title="Possible match" isHeaderHidden footer={footer}>
        <Hero
          icon="warning"
          tone="danger"
          title="Possible match"
          titleColor="danger"
          subtitle={describeStop(screening)}
        />
        <DetailList
          items={[
            { label: 'Visitor', value: visitor.fullName },
            { label: 'Phone', value: visitor.formattedPhone ?? 'Not given' },
          ]}
        />
        <MatchedEntries screening={screening} />
      </Sheet>
      <NoteSheet
        {...noteSheet.props}
        title="Continue check-in"
        subtitle="Your name and this note go in the audit log."
        placeholder="How do you know that this is someone else?"
        requiredMessage="Add a note to continue."
        submitLabel="Continue"
        onSubmit={onOverride}
      />
    </>
  );
}
