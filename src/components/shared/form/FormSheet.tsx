import { useFormikContext, type FormikValues } from 'formik';
import { useEffect, useState } from 'react';

import { Box } from '../Box';
import { Sheet, type SheetProps } from '../sheets/Sheet';
import { useIsMounted } from '../use-is-mounted';
import { DiscardSheet } from './DiscardSheet';
import { Form, renderFormChildren, type FormProps } from './Form';
import { FormError } from './FormError';
import { SubmitButton } from './SubmitButton';

interface FormSheetProps<Values extends FormikValues>
  extends FormProps<Values>, Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'subtitle'> {
  submitLabel: string;
  isDestructive?: boolean;
}

/** A short Form in a Sheet. It closes after a successful submission and asks before discarding. */
export function FormSheet<Values extends FormikValues>({
  isOpen,
  ...props
}: FormSheetProps<Values>) {
  return isOpen ? <OpenFormSheet {...props} /> : null;
}

function OpenFormSheet<Values extends FormikValues>({
  onClose,
  title,
  subtitle,
  submitLabel,
  isDestructive,
  onSubmit,
  children,
  ...formProps
}: Omit<FormSheetProps<Values>, 'isOpen'>) {
  const [isDirty, setIsDirty] = useState(false);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const isMounted = useIsMounted();

  const submitAndClose: FormProps<Values>['onSubmit'] = async (values, helpers) => {
    // The form outlives this component, and can be pressed, during the sheet's exit animation.
    if (!isMounted()) return;
    await onSubmit(values, helpers);
    if (isMounted()) onClose();
  };

  return (
    <>
      <Sheet
        isOpen
        onClose={isDirty ? () => setIsDiscardOpen(true) : onClose}
        canDragToClose={!isDirty}
        title={title}
        subtitle={subtitle}
        renderProvider={(dialog) => (
          <Form {...formProps} onSubmit={submitAndClose}>
            {dialog}
            <DirtyObserver onChange={setIsDirty} />
          </Form>
        )}
        footer={
          <>
            <FormError />
            <SubmitButton label={submitLabel} variant={isDestructive ? 'dangerSolid' : 'primary'} />
          </>
        }
      >
        <FormFields>{children}</FormFields>
      </Sheet>
      <DiscardSheet
        isOpen={isDiscardOpen}
        onClose={() => setIsDiscardOpen(false)}
        onDiscard={onClose}
      />
    </>
  );
}

function FormFields<Values extends FormikValues>({
  children,
}: Pick<FormProps<Values>, 'children'>) {
  return <Box gap="m">{renderFormChildren(children, useFormikContext<Values>())}</Box>;
}

function DirtyObserver({ onChange }: { onChange: (isDirty: boolean) => void }) {
  const { dirty } = useFormikContext();
  useEffect(() => onChange(dirty), [dirty, onChange]);
  return null;
}
