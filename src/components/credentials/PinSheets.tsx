import { useState } from 'react';

import type { Person } from '@/api/schema.gen';
import {
  Button,
  Card,
  ConfirmSheet,
  Hero,
  Sheet,
  Text,
  type SheetProps,
} from '@/components/shared';
import { useGeneratePin } from '@/hooks/use-credentials';

interface PinSheetsProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  person: Person;
  hasPin: boolean;
}

/** Asks before generating a PIN, then shows it once. Only this component's state ever holds it. */
export function PinSheets({ person, hasPin, ...confirmProps }: PinSheetsProps) {
  const generatePin = useGeneratePin();
  const [pin, setPin] = useState<string>();
  const discardPin = () => setPin(undefined);

  return (
    <>
      <ConfirmSheet
        {...confirmProps}
        icon="keypad"
        title={hasPin ? 'Replace their PIN?' : 'Generate a PIN?'}
        message={
          hasPin
            ? 'Their current PIN stops working at once. You will see the new one only once.'
            : `Lintel chooses a PIN for ${person.fullName}. You will see it only once.`
        }
        confirmLabel={hasPin ? 'Replace PIN' : 'Generate PIN'}
        onConfirm={async () => setPin((await generatePin.submit(person.id)).pin)}
      />
      {pin && (
        <Sheet
          isOpen={!confirmProps.isOpen}
          onClose={discardPin}
          title="New PIN"
          isHeaderHidden
          canDragToClose={false}
          footer={<Button label="I've passed it on" onPress={discardPin} />}
        >
          <Hero
            icon="keypad"
            tone="success"
            title="New PIN"
            subtitle={`Give it to ${person.fullName} now. It can't be shown again.`}
          />
          <Card tone="accent" paddingHorizontal="s">
            <Text
              variant="display"
              fontSize={36}
              textAlign="center"
              allowFontScaling={false}
              isTabular
              selectable
            >
              {pin.replace(/\d{3}(?=\d)/g, '$& ')}
            </Text>
          </Card>
        </Sheet>
      )}
    </>
  );
}
