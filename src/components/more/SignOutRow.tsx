import { Banner, ConfirmSheet, MenuRow, useSheet } from '@/components/shared';
import { usePendingWriteCounts } from '@/hooks/use-pending-writes';
import { useSessionManager } from '@/hooks/use-session';
import { formatCount } from '@/lib/format-text';

/** Sign-out, with its confirmation, as a row of a MenuGroup. */
export function SignOutRow() {
  const session = useSessionManager();
  const { queuedCount, failedCount } = usePendingWriteCounts();
  const sheet = useSheet();
  const unsentCount = queuedCount + failedCount;

  return (
    <>
      <MenuRow icon="log-out" label="Sign out" isDestructive onPress={sheet.open} />
      <ConfirmSheet
        {...sheet.props}
        icon="log-out"
        title="Sign out of Lintel?"
        message="This phone will stop getting your alerts."
        confirmLabel={unsentCount > 0 ? 'Sign out anyway' : 'Sign out'}
        isDestructive
        onConfirm={() => session.signOut()}
      >
        {unsentCount > 0 && (
          <Banner
            title={`${formatCount(unsentCount, "action hasn't", "actions haven't")} been sent`}
            message="Nothing is sent until you sign in on this phone again."
          />
        )}
      </ConfirmSheet>
    </>
  );
}
