import { useState, type ReactNode } from 'react';

import { getErrorMessage } from '@/api/api-error';

import { Banner } from '../Banner';
import { Box } from '../Box';
import { Button } from '../Button';
import { Hero } from '../Hero';
import type { IconName } from '../Icon';
import { showErrorToast } from '../Toast';
import { useIsMounted } from '../use-is-mounted';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  icon?: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when the result resolves, and shows the error's message if it rejects. */
  onConfirm: () => unknown;
  /** Details between the message and the buttons. */
  children?: ReactNode;
}

/** Asks one question before an action. */
export function ConfirmSheet({ isOpen, ...props }: ConfirmSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={props.onClose} title={props.title} isHeaderHidden>
      <Confirmation {...props} />
    </Sheet>
  );
}

function Confirmation({
  onClose,
  title,
  message,
  isDestructive = false,
  icon = isDestructive ? 'warning' : 'help-circle',
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  children,
}: Omit<ConfirmSheetProps, 'isOpen'>) {
  const [isConfirming, setIsConfirming] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const isMounted = useIsMounted();

  // `isConfirming` stays true after success, so a press during the exit animation does nothing.
  const handleConfirm = async () => {
    setIsConfirming(true);
    setErrorMessage(undefined);
    try {
      await onConfirm();
      if (isMounted()) onClose();
    } catch (error) {
      if (!isMounted()) showErrorToast(error);
      setErrorMessage(getErrorMessage(error));
      setIsConfirming(false);
    }
  };

  return (
    <>
      <Hero
        icon={icon}
        tone={isDestructive ? 'danger' : 'accent'}
        title={title}
        subtitle={message}
      />
      {children}
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <Box gap="s" marginTop="xs">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'dangerSolid' : 'primary'}
          isLoading={isConfirming}
          onPress={handleConfirm}
        />
        <Button
          label={cancelLabel}
          variant="secondary"
          isDisabled={isConfirming}
          onPress={onClose}
        />
      </Box>
    </>
  );
}
