import type { ProfileSite } from '@/api/schema.gen';
import { Button, ConfirmSheet, NoteSheet, showToast, Text, useSheet } from '@/components/shared';
import { useIsOnline } from '@/hooks/use-connection';
import { useLiftLockdown, useStartLockdown } from '@/hooks/use-door-control';

interface LockdownControlsProps {
  site: ProfileSite;
  isLockedDown: boolean;
}

/** The button that starts or lifts a lockdown, with its confirmation, for a screen's footer. */
export function LockdownControls({ site, isLockedDown }: LockdownControlsProps) {
  const isOnline = useIsOnline();
  const startLockdown = useStartLockdown();
  const liftLockdown = useLiftLockdown();
  const startSheet = useSheet();
  const liftSheet = useSheet();

  async function handleLift() {
    await liftLockdown.submit(site.id);
    showToast({ title: 'Lockdown lifted' });
  }

  return (
    <>
      {!isOnline && (
        <Text variant="caption" textAlign="center">
          {isLockedDown ? 'Lifting it' : 'Locking down'} needs a connection.
        </Text>
      )}
      {isLockedDown ? (
        <Button
          label="Lift lockdown"
          icon="lock-open-outline"
          isDisabled={!isOnline}
          onPress={liftSheet.open}
        />
      ) : (
        <Button
          label="Lock down site"
          icon="lock-closed-outline"
          variant="dangerSolid"
          isDisabled={!isOnline}
          onPress={startSheet.open}
        />
      )}
      <NoteSheet
        {...startSheet.props}
        title={`Lock down ${site.name}?`}
        subtitle="Nobody can swipe in until it is lifted."
        label="Reason"
        placeholder="What other operators need to know"
        requiredMessage="Give a reason for the lockdown."
        submitLabel="Lock down now"
        isDestructive
        onSubmit={(reason) => startLockdown.submit(site.id, reason)}
      />
      <ConfirmSheet
        {...liftSheet.props}
        icon="lock-open"
        title="Lift the lockdown?"
        message={`People can swipe in to ${site.name} again.`}
        confirmLabel="Lift lockdown"
        onConfirm={handleLift}
      />
    </>
  );
}
