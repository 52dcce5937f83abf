import { useState } from 'react';

import {
  Banner,
  Box,
  Button,
  Card,
  ConfirmSheet,
  FieldRow,
  Sheet,
  showToast,
  Text,
  useSheet,
} from '@/components/shared';
import { useServerUrl } from '@/hooks/use-session';
import { useDeviceServices } from '@/services/context';

interface GatewayKeySheetProps {
  gatewayKey: string;
  onClose: () => void;
}

/** Shows a new key while mounted. Until the key is copied or shared, it asks before closing. */
export function GatewayKeySheet({ gatewayKey, onClose }: GatewayKeySheetProps) {
  const { clipboard, files } = useDeviceServices();
  const serverUrl = useServerUrl();
  const [isSaved, setIsSaved] = useState(false);
  const confirmSheet = useSheet();
  const requestClose = isSaved ? onClose : confirmSheet.open;

  const copyKey = async () => {
    await clipboard.copyText(gatewayKey);
    setIsSaved(true);
    showToast({ title: 'Key copied' });
  };

  const shareSettings = async () => {
    await files.shareText(`SERVER_URL=${serverUrl}\nGATEWAY_KEY=${gatewayKey}`);
    setIsSaved(true);
  };

  const steps = [
    'Install lintel-gateway on a computer on the same network as your readers.',
    `Set GATEWAY_KEY to this key, and SERVER_URL to ${serverUrl}`,
    'Start it with “lintel-gateway run”. It then shows as online here.',
  ];

  return (
    <>
      <Sheet
        isOpen
        onClose={requestClose}
        canDragToClose={isSaved}
        title="Gateway key"
        footer={<Button label="Done" onPress={requestClose} />}
      >
        <Banner
          icon="eye-off"
          title="This key is shown only once"
          message="Keep it like a password. Anyone who has it can send events for this site."
        />
        <Card gap="m" paddingHorizontal="s" backgroundColor="background">
          <Text
            testID="gateway-key"
            selectable
            variant="labelStrong"
            fontSize={13}

            textAlign="center"
          >
            {gatewayKey}
          </Text>
          <FieldRow>
            <Button
              label="Copy"
              icon="copy-outline"
              variant="secondary"
              size="small"
              onPress={copyKey}
            />
            <Button
              label="Share"
              icon="share-outline"
              variant="secondary"
              size="small"
              onPress={shareSettings}
            />
          </FieldRow>
        </Card>
        {steps.map((step, index) => (
          <Box key={step} flexDirection="row" gap="sm" paddingHorizontal="xs">
            <Text variant="labelStrong" color="accent" isTabular>
              {index + 1}
            </Text>
            <Text variant="bodySmall" color="textSecondary" flex={1}>
              {step}
            </Text>
          </Box>
        ))}
      </Sheet>
      <ConfirmSheet
        {...confirmSheet.props}
        icon="key"
        title="Have you saved the key?"
        message="It can't be shown again. If it is lost, rotate the key to get a new one."
        confirmLabel="Yes, I have it"
        cancelLabel="Back to the key"
        onConfirm={onClose}
      />
    </>
  );
}
