import { useState } from 'react';

import type { Gateway } from '@/api/schema.gen';
import { showWriteToast } from '@/components/offline/write-toasts';
import {
  ConfirmSheet,
  FormSheet,
  MenuGroup,
  MenuRow,
  TextField,
  useSheet,
} from '@/components/shared';
import { useRenameGateway, useRevokeGateway, useRotateGatewayKey } from '@/hooks/use-gateways';

import { gatewayNameSchema } from './gateway-form';
import { GatewayKeySheet } from './GatewayKeySheet';

/** Rename, rotate and revoke, for a gateway that is not revoked. */
export function GatewayActions({ gateway }: { gateway: Gateway }) {
  const renameGateway = useRenameGateway();
  const rotateKey = useRotateGatewayKey();
  const revokeGateway = useRevokeGateway();
  const renameSheet = useSheet();
  const rotateSheet = useSheet();
  const revokeSheet = useSheet();
  const [gatewayKey, setGatewayKey] = useState<string>();
  const initialValues = { name: gateway.name, version: gateway.version };

  return (
    <>
      <MenuGroup>
        <MenuRow icon="create" tone="info" label="Rename" onPress={renameSheet.open} />
        <MenuRow
          icon="key"
          label="Rotate key"
          description="If it is lost or exposed"
          onPress={rotateSheet.open}
        />
        <MenuRow
          icon="ban"
          label="Revoke"
          description="Disconnect this gateway for good"
          isDestructive
          onPress={revokeSheet.open}
        />
      </MenuGroup>
      <FormSheet
        {...renameSheet.props}
        title="Rename gateway"
        submitLabel="Save name"
        initialValues={initialValues}
        validationSchema={gatewayNameSchema}
        onSubmit={async (values) =>
          showWriteToast(await renameGateway.submit(gateway, values), 'Gateway renamed')
        }
      >
        <TextField name="name" label="Name" maxLength={120} shouldSubmitOnReturn />
      </FormSheet>
      <ConfirmSheet
        {...rotateSheet.props}
        icon="key"
        title="Rotate the key?"
        message="The current key stops working at once. No events or alarms arrive from this gateway until you give it the new key."
        confirmLabel="Rotate key"
        onConfirm={async () => setGatewayKey((await rotateKey.submit(gateway.id)).gatewayKey)}
      />
      <ConfirmSheet
        {...revokeSheet.props}
        icon="ban"
        title={`Revoke ${gateway.name}?`}
        message="No more events or alarms will arrive from this gateway. This can't be undone."
        confirmLabel="Revoke gateway"
        isDestructive
        onConfirm={async () =>
          showWriteToast(await revokeGateway.submit(gateway), 'Gateway revoked')
        }
      />
      {gatewayKey && (
        <GatewayKeySheet gatewayKey={gatewayKey} onClose={() => setGatewayKey(undefined)} />
      )}
    </>
  );
}
