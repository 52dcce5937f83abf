import type { Door } from '@/api/schema.gen';
import { Banner, Button, ConfirmSheet, Text, useSheet } from '@/components/shared';
import { useIsOnline } from '@/hooks/use-connection';
import { isAwaitingOutcome, useLockdowns, useUnlockDoor } from '@/hooks/use-door-control';

import { UnlockOutcome } from './UnlockOutcome';

/** The unlock button with its confirmation and outcome, for a screen's footer. */
export function UnlockControls({ door }: { door: Door }) {
  const { requestUnlock, state } = useUnlockDoor(door.id);
  const isOnline = useIsOnline();
  const isLockedDown = useLockdowns(true).some(({ siteId }) => siteId === door.siteId);
  const sheet = useSheet();

  return (
    <>
      {state && <UnlockOutcome state={state} />}
      {!isOnline && (
        <Text variant="caption" textAlign="center">
          Unlocking needs a connection.
        </Text>
      )}
      <Button
        label="Unlock door"
        icon="lock-open-outline"
        isLoading={isAwaitingOutcome(state)}
        isDisabled={!isOnline}
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheet.props}
        icon="lock-open"
        title={`Unlock ${door.name}?`}
        message="Anyone at the door can open it for a few seconds. This is recorded under your name."
        confirmLabel="Unlock"
        onConfirm={requestUnlock}
      >
        {isLockedDown && (
          <Banner
            tone="danger"
            title="This site is in lockdown"
            message="The door will unlock anyway."
          />
        )}
      </ConfirmSheet>
    </>
  );
}
