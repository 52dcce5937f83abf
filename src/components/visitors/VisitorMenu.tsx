import { useNavigation } from '@react-navigation/native';

import type { Visitor } from '@/api/schema.gen';
import { AddBlockEntrySheet } from '@/components/blocklist/AddBlockEntrySheet';
import { showWriteToast } from '@/components/offline/write-toasts';
import { ConfirmSheet, MenuGroup, MenuRow, useSheet } from '@/components/shared';
import { useCancelVisitor } from '@/hooks/use-visitor-writes';
import { useIsReception } from '@/hooks/use-visitors';
import { isAwaited } from '@/lib/visitor-text';

/** The less common actions on a visit. */
export function VisitorMenu({ visitor }: { visitor: Visitor }) {
  const navigation = useNavigation();
  const isReception = useIsReception();
  const cancelVisit = useCancelVisitor();
  const cancelSheet = useSheet();
  const blockSheet = useSheet();
  const isOver = !isAwaited(visitor) && visitor.state !== 'onSite';
  if (!isReception && !isAwaited(visitor)) return null;

  return (
    <>
      <MenuGroup>
        {isOver && visitor.state !== 'denied' && (
          <MenuRow
            icon="walk"
            label="Register as a walk-in"
            onPress={() =>
              navigation.navigate('VisitorForm', { kind: 'walkIn', templateId: visitor.id })
            }
          />
        )}
        {visitor.state === 'denied' && (
          <MenuRow
            icon="search"
            label="Find on the blocklist"
            onPress={() => navigation.navigate('Blocklist', { search: visitor.fullName })}
          />
        )}
        {isReception && <MenuRow icon="ban" label="Add to blocklist" onPress={blockSheet.open} />}
        {isAwaited(visitor) && (
          <MenuRow
            icon="close-circle"
            label="Cancel visit"
            isDestructive
            onPress={cancelSheet.open}
          />
        )}
      </MenuGroup>
      <ConfirmSheet
        {...cancelSheet.props}
        isDestructive
        title="Cancel this visit?"
        message={`The pass of ${visitor.fullName} will stop working.`}
        confirmLabel="Cancel visit"
        cancelLabel="Keep visit"
        onConfirm={async () => showWriteToast(await cancelVisit.submit(visitor), 'Visit cancelled')}
      />
      <AddBlockEntrySheet
        {...blockSheet.props}
        fullName={visitor.fullName}
        phone={visitor.formattedPhone}
      />
    </>
  );
}
